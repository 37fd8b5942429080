import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {formatQuantity, MISSING_VALUE, type Quantity} from 'domain/format/numbers';
import {SPACING, type TextColor} from 'src/theme';
import {joinNumbersToUnits} from 'src/utils/lineBreaks';

import {Card} from './Card';
import {QuantityText} from './QuantityText';
import {Row} from './Stack';
import {Text} from './Text';

/** The mean width of a digit or separator in the heading variant. */
const VALUE_CHARACTER_WIDTH = 11.5;

export interface Stat {
  label: string;
  quantity: Quantity;
  /** One line that says what the figure means. */
  context?: string | null;
  color?: TextColor;
}

export function StatTile({label, quantity, context, color}: Stat): ReactElement {
  const spokenValue = quantity.value === MISSING_VALUE ? 'no data' : formatQuantity(quantity);
  // A long value, such as a large amount of money, widens its tile instead of being truncated.
  const minWidth = quantity.value.length * VALUE_CHARACTER_WIDTH + 2 * SPACING.lg;
  return (
    <Card
      accessibilityLabel={[label, spokenValue, context].filter(Boolean).join(', ')}
      style={[styles.tile, {minWidth}]}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <QuantityText quantity={quantity} color={color} />
      {context ? (
        <Text variant="caption" color="tertiary">
          {joinNumbersToUnits(context)}
        </Text>
      ) : null}
    </Card>
  );
}

/** Lays StatTiles out two to a row. */
export function StatGrid({children}: {children: ReactNode}): ReactElement {
  return (
    <Row wraps align="stretch">
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, flexBasis: '40%', gap: 0, paddingVertical: SPACING.md},
});
