import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {SPACING} from 'src/theme';

import {PressableScale} from './PressableScale';
import {Row} from './Stack';
import {Text} from './Text';

interface SectionLabelProps {
  children: string;
  action?: {label: string; onPress: () => void};
}

export function SectionLabel({children, action}: SectionLabelProps): ReactElement {
  return (
    <Row justify="space-between" style={styles.row}>
      <Text role="heading" variant="overline" color="secondary" style={styles.label}>
        {children}
      </Text>
      {action && (
        <PressableScale onPress={() => action.onPress()} style={styles.action}>
          <Text variant="bodySmall" weight="semibold" color="accent">
            {action.label}
          </Text>
        </PressableScale>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {marginTop: SPACING.xs},
  label: {flexShrink: 1},
  // The padding enlarges the touch target, and the margin takes it out of the layout.
  action: {padding: SPACING.lg, margin: -SPACING.lg},
});
