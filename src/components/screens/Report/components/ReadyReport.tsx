import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import type {Report} from 'domain/reports/types';
import {
  Button,
  DataBoundary,
  ErrorState,
  Row,
  Screen,
  showToast,
  type ScreenHeaderProps,
} from 'src/components/common';
import {useDevice} from 'src/device';
import {useReportFile, type ReportFile} from 'src/hooks/useReportFile';
import {createThemedStyles, RADII, SPACING} from 'src/theme';

import {PageSkeleton} from './PageSkeleton';

interface ReadyReportProps {
  report: Report;
  fileKey: string;
  header: ScreenHeaderProps;
  notices: ReactNode;
}

function FileActions({file}: {file: ReportFile}): ReactElement {
  const {sharing} = useDevice();
  const save = useMutation({
    mutationFn: () => sharing.saveFile(file),
    onSuccess: isSaved => isSaved && showToast('Report saved'),
    onError: () => showToast('The report couldn’t be saved. Try again.', 'error'),
  });
  const share = useMutation({
    mutationFn: () => sharing.shareFile(file),
    onError: () => showToast('The report couldn’t be shared. Try again.', 'error'),
  });
  return (
    <Row wraps>
      <Button
        label="Download"
        icon="download"
        variant="secondary"
        isFlexible
        isBusy={save.isPending}
        onPress={() => save.mutate()}
      />
      <Button
        label="Share"
        icon="ios-share"
        isFlexible
        isBusy={share.isPending}
        onPress={() => share.mutate()}
      />
    </Row>
  );
}

export function ReadyReport({report, fileKey, header, notices}: ReadyReportProps): ReactElement {
  const {PdfViewer} = useDevice().views;
  const styles = useStyles();
  const source = useReportFile(report, fileKey);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const downloadAgain = (): Promise<void> => source.discard().then(() => setIsUnreadable(false));
  return (
    <Screen {...header} isScrollable={false} footer={source.data && <FileActions file={source.data} />}>
      {notices}
      <DataBoundary source={source} skeleton={<PageSkeleton />}>
        {({uri}) =>
          isUnreadable ? (
            <ErrorState
              title="This PDF didn’t open"
              message="The copy on your phone may be damaged."
              onRetry={downloadAgain}
            />
          ) : (
            <View style={styles.viewer}>
              <PdfViewer uri={uri} onError={() => setIsUnreadable(true)} />
            </View>
          )
        }
      </DataBoundary>
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  viewer: {
    flex: 1,
    marginHorizontal: -SPACING.sm,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.small,
    borderTopRightRadius: RADII.small,
    backgroundColor: colors.muted,
  },
}));
