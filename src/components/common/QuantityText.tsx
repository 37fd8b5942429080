import type {ReactElement} from 'react';

import {MISSING_VALUE, type Quantity} from 'domain/format/numbers';
import type {TextColor, TextVariant} from 'src/theme';

import {FittedText, Text} from './Text';

interface QuantityTextProps {
  quantity: Quantity;
  variant?: TextVariant;
  color?: TextColor;
  unitColor?: TextColor;
}

/** A large numeral with a small unit. */
export function QuantityText({
  quantity: {value, unit},
  variant = 'heading',
  color = 'primary',
  unitColor = color === 'primary' ? 'secondary' : color,
}: QuantityTextProps): ReactElement {
  return (
    <FittedText variant={variant} weight="semibold" color={color}>
      {value}
      {value !== MISSING_VALUE && unit !== '' && (
        // Without a line height of its own, the unit does not change that of the numeral on Android.
        <Text
          variant={variant.startsWith('display') ? 'bodyLarge' : 'caption'}
          weight="medium"
          color={unitColor}
          style={{lineHeight: undefined, letterSpacing: 0}}>
          {` ${unit}`}
        </Text>
      )}
    </FittedText>
  );
}
