import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {SPACING, type IconName, type Tone} from 'src/theme';

import {Card} from './Card';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {PressableScale} from './PressableScale';
import {Stack} from './Stack';

interface CollapsibleCardProps {
  title: string;
  /** The current values in one line. */
  summary: string;
  icon: IconName;
  tone?: Tone;
  /** Expands the card, so that a field's error is never hidden. */
  hasError?: boolean;
  children: ReactNode;
}

export function CollapsibleCard({
  title,
  summary,
  icon,
  tone,
  hasError = false,
  children,
}: CollapsibleCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }
  return (
    <Card padding="rows">
      <PressableScale
        aria-label={title}
        accessibilityHint={summary}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          title={title}
          subtitle={summary}
          icon={icon}
          tone={tone}
          trailing={<Icon name={isExpanded ? 'expand-less' : 'expand-more'} color="secondary" />}
        />
      </PressableScale>
      {isExpanded && <Stack style={styles.content}>{children}</Stack>}
    </Card>
  );
}

const styles = StyleSheet.create({content: {paddingTop: SPACING.xs, paddingBottom: SPACING.md}});
