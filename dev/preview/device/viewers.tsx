import {useEffect, useEffectEvent, useState, type CSSProperties, type ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {Skeleton} from 'src/components/common';
import type {ViewerProps, WebPageProps} from 'src/device/views';
import {SPACING, useTheme} from 'src/theme';

import {sendRequest} from './fileStore';
import {PDF_PAGES_ROUTE} from './routes';

const FILL_PARENT: CSSProperties = {flex: 1, width: '100%', minHeight: 0, border: 0};

export function VideoPlayer({uri, onError}: ViewerProps): ReactElement {
  return (
    <video
      data-testid="video-player"
      src={uri}
      style={FILL_PARENT}
      controls
      autoPlay
      muted
      onError={onError}
    />
  );
}

export function WebPage({uri, onLoad, onError}: WebPageProps): ReactElement {
  const colorScheme = useTheme().mode;
  const reportError = useEffectEvent(onError);
  // An iframe has no error event.
  useEffect(() => {
    fetch(uri, {method: 'HEAD', mode: 'no-cors'}).catch(() => reportError());
  }, [uri]);
  return (
    <iframe
      data-testid="web-page"
      title="Web page"
      src={uri}
      style={{...FILL_PARENT, colorScheme}}
      onLoad={onLoad}
    />
  );
}

async function fetchPageImages(uri: string): Promise<string[]> {
  const body = await (await sendRequest(uri)).blob();
  return (await sendRequest(PDF_PAGES_ROUTE, {method: 'POST', body})).json();
}

export function PdfViewer({uri, onError}: ViewerProps): ReactElement {
  const [pageImages, setPageImages] = useState<string[] | null>(null);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    fetchPageImages(uri).then(setPageImages, () => reportError());
  }, [uri]);
  return (
    <ScrollView testID="pdf-viewer" contentContainerStyle={{gap: SPACING.md}}>
      {pageImages?.map((pageImage, index) => (
        <img key={index} src={pageImage} alt={`Page ${index + 1}`} />
      )) ?? <Skeleton height={500} />}
    </ScrollView>
  );
}
