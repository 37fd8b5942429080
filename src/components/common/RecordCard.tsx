import type {ReactElement, ReactNode} from 'react';

import type {IconName, Tone} from 'src/theme';

import {Card} from './Card';
import {Icon} from './Icon';
import {IconContainer} from './IconContainer';
import {Row, Stack} from './Stack';
import {Text} from './Text';

interface RecordCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  accessibilityLabel: string;
  onPress: () => void;
  /** Shown under the subtitle, beside the icon. */
  children: ReactNode;
}

/** A list's card that opens one record, such as a visit or a report. */
export function RecordCard({
  icon,
  tone,
  title,
  subtitle,
  accessibilityLabel,
  onPress,
  children,
}: RecordCardProps): ReactElement {
  return (
    <Card accessibilityLabel={accessibilityLabel} onPress={onPress}>
      <Row align="flex-start">
        <IconContainer icon={icon} tone={tone} />
        <Stack gap="sm" isFlexible>
          <Row gap="xs">
            <Stack gap="none" isFlexible>
              <Text weight="semibold" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="caption" color="secondary">
                {subtitle}
              </Text>
            </Stack>
            <Icon name="chevron-right" size={20} color="secondary" />
          </Row>
          {children}
        </Stack>
      </Row>
    </Card>
  );
}
