import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {Report} from 'domain/reports/types';
import {Badge, ProgressBar, RecordCard, Row, Text} from 'src/components/common';

import {
  describeHeadline,
  getReportSubtitle,
  getReportTitle,
  listReportBadges,
  REPORT_APPEARANCE,
  STAGE_LABELS,
} from './reportLabels';

export function ReportRow({report}: {report: Report}): ReactElement {
  const navigation = useNavigation();
  const title = getReportTitle(report);
  const subtitle = getReportSubtitle(report);
  const badges = listReportBadges(report);
  const stage = report.state === 'queued' ? STAGE_LABELS[report.stage] : null;
  const headline = report.state === 'ready' && report.headline ? describeHeadline(report.headline) : null;
  const spokenParts = [`Report, ${title}`, subtitle, stage, headline, ...badges.map(({label}) => label)];
  return (
    <RecordCard
      {...REPORT_APPEARANCE[report.kind]}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Report', {reportId: report.id})}>
      {headline !== null && (
        <Text variant="bodySmall" weight="medium">
          {headline}
        </Text>
      )}
      {stage !== null && (
        <>
          <ProgressBar progress={report.progressRatio} label={stage} />
          <Text variant="caption" color="accent" weight="medium">
            {stage}
          </Text>
        </>
      )}
      {badges.length > 0 && (
        <Row gap="sm" wraps>
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      )}
    </RecordCard>
  );
}
