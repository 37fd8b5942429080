import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {formatPercent} from 'domain/format/numbers';
import type {Report} from 'domain/reports/types';
import {Card, EmptyState, ProgressBar, Row, Text} from 'src/components/common';
import {REPORT_APPEARANCE, STAGE_LABELS} from 'src/components/reports/reportLabels';

export function ReportProgress({report: {kind, stage, progressRatio}}: {report: Report}): ReactElement {
  return (
    <EmptyState
      {...REPORT_APPEARANCE[kind]}
      title="Making your report"
      message="You can leave this screen. It will be under Reports when it’s ready.">
      <Card style={styles.card}>
        <Row justify="space-between" aria-live="polite">
          <Text variant="bodySmall" weight="medium">
            {STAGE_LABELS[stage]}
          </Text>
          <Text variant="bodySmall" weight="semibold" color="accent">
            {formatPercent(progressRatio * 100)}
          </Text>
        </Row>
        <ProgressBar progress={progressRatio} label="Report progress" />
      </Card>
    </EmptyState>
  );
}

const styles = StyleSheet.create({card: {alignSelf: 'stretch'}});
