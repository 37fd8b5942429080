import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {EmptyState, ErrorState, Skeleton} from 'src/components/common';
import {useDevice} from 'src/device';
import {useAttachmentUri} from 'src/hooks/useLogbook';
import type {Attachment} from 'src/sync/logbook/overlayLogbook';
import {createThemedStyles, RADII, THEMES} from 'src/theme';

import {ZoomablePhoto} from './ZoomablePhoto';

const SKELETON_HEIGHT = 260;

function AttachmentContent({attachment}: {attachment: Attachment}): ReactElement {
  const styles = useStyles();
  const {VideoPlayer} = useDevice().views;
  const {data: uri, isError, refetch} = useAttachmentUri(attachment);
  const [failedUri, setFailedUri] = useState<string>();
  const {kind, uploaded} = attachment;

  if (isError || (uri !== undefined && uri === failedUri)) {
    return (
      <ErrorState
        title={`This ${kind} didn’t load`}
        message="Check your connection and try again."
        onRetry={() => void refetch().then(() => setFailedUri(undefined))}
      />
    );
  }
  if (uri === undefined) {
    return (
      <View accessible aria-label="Loading" aria-busy>
        <Skeleton height={SKELETON_HEIGHT} radius="small" />
      </View>
    );
  }
  if (uri === null) {
    return uploaded ? (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title="You’re offline"
        message={`This ${kind} isn’t saved on your phone. It will load when you’re back online.`}
      />
    ) : (
      <EmptyState
        icon="cloud-upload"
        tone="neutral"
        title="Not uploaded yet"
        message={`This ${kind} appears once the phone that took it has signal.`}
      />
    );
  }
  const Viewer = kind === 'photo' ? ZoomablePhoto : VideoPlayer;
  return (
    <View style={styles.media}>
      <Viewer uri={uri} onError={() => setFailedUri(uri)} />
    </View>
  );
}

export function AttachmentView({attachment}: {attachment: Attachment}): ReactElement {
  return (
    <View style={useStyles().frame}>
      <AttachmentContent key={attachment.id} attachment={attachment} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  // Dark in both modes, as the controls of a video player expect.
  media: {flex: 1, backgroundColor: THEMES.dark.colors.card},
  frame: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.card,
  },
}));
