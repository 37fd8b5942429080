import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {Visit} from 'domain/visits/types';
import {Badge, RecordCard, Row, Text} from 'src/components/common';
import {useDevice} from 'src/device';

import {describeVisitTime, getStateBadge, getVerificationBadge} from './visitLabels';

interface VisitRowProps {
  visit: Visit;
  /** For a list of several sites' visits. */
  showsSite?: boolean;
}

export function VisitRow({visit, showsSite = false}: VisitRowProps): ReactElement {
  const navigation = useNavigation();
  const time = describeVisitTime(visit, useDevice().clock.now());
  const title = showsSite ? visit.siteName : visit.userName;
  const subtitle = showsSite ? `${visit.userName} · ${time}` : time;
  const stateBadge = getStateBadge(visit);
  const verificationBadge = getVerificationBadge(visit);
  const isCompleted = visit.state === 'completed';
  return (
    <RecordCard
      icon="engineering"
      tone={isCompleted ? 'accent' : stateBadge.tone}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={[`Visit, ${title}`, subtitle, stateBadge.label, verificationBadge.label].join(', ')}
      onPress={() => navigation.navigate('Visit', {visitId: visit.id})}>
      {visit.workDone !== '' && (
        <Text variant="bodySmall" numberOfLines={2}>
          {visit.workDone}
        </Text>
      )}
      <Row gap="sm" wraps>
        {!isCompleted && <Badge {...stateBadge} />}
        <Badge {...verificationBadge} />
      </Row>
    </RecordCard>
  );
}
