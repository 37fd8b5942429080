import type {ReactElement} from 'react';

import type {AlertRule} from 'domain/alerts/rule';
import {describeRule} from 'domain/alerts/wording';
import {getRuleName} from 'src/components/alerts/ruleNames';
import {Badge, Card, Icon, IconContainer, Row, Stack, Text} from 'src/components/common';
import {SEVERITY_APPEARANCE} from 'src/theme';
import {joinNumbersToUnits} from 'src/utils/lineBreaks';

/** Without `onEdit` the card is read-only. */
export function RuleCard({rule, onEdit}: {rule: AlertRule; onEdit?: () => void}): ReactElement {
  const name = getRuleName(rule);
  const sentence = describeRule(rule);
  const stateLabel = rule.enabled ? 'On' : 'Off';
  const {icon, tone} = SEVERITY_APPEARANCE[rule.severity];
  return (
    <Card accessibilityLabel={`${name}, ${stateLabel}. ${sentence}`} onPress={onEdit}>
      <Row align="flex-start">
        <IconContainer icon={icon} tone={rule.enabled ? tone : 'neutral'} size={44} />
        <Stack gap="sm" isFlexible>
          <Stack gap="none">
            <Row>
              <Stack isFlexible>
                <Text weight="semibold">{name}</Text>
              </Stack>
              {onEdit && <Icon name="chevron-right" size={20} color="secondary" />}
            </Row>
            <Text variant="bodySmall" color="secondary">
              {joinNumbersToUnits(sentence)}
            </Text>
          </Stack>
          <Row gap="sm" wraps>
            <Badge label={stateLabel} tone={rule.enabled ? 'ok' : 'neutral'} />
            {rule.builtInKind !== null && <Badge label="Built in" />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
