import {render, screen} from '@testing-library/react-native';
import {Dimensions, StyleSheet} from 'react-native';

import {FittedText} from 'src/components/common';

it('is slightly taller than its scaled line height', () => {
  const maxFontScale = 1.3;
  render(<FittedText variant="heading">42</FittedText>);

  const {lineHeight, minHeight} = StyleSheet.flatten(screen.getByText('42').props.style);

  expect(minHeight).toBeCloseTo(
    lineHeight * Math.min(Dimensions.get('window').fontScale, maxFontScale) + 0.5,
  );
});
