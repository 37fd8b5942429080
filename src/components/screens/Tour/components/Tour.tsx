import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {Button, Logo, Row, Screen, Stack, Text} from 'src/components/common';
import {createThemedStyles, RADII, SIZES, SPACING} from 'src/theme';

import {TOUR_CARDS} from '../cards';
import {TourPager} from './TourPager';

export function Tour({finishLabel, onFinish}: {finishLabel: string; onFinish: () => void}): ReactElement {
  const styles = useStyles();
  const [index, setIndex] = useState(0);
  const isLastCard = index === TOUR_CARDS.length - 1;
  return (
    <Screen isScrollable={false}>
      <Row gap="sm" style={styles.header}>
        <Logo size={28} />
        <Stack isFlexible>
          <Text variant="subheading">Fieldwatt</Text>
        </Stack>
        {!isLastCard && <Button label="Skip" variant="text" isCompact onPress={onFinish} />}
      </Row>
      <TourPager index={index} onChange={setIndex} />
      <Stack gap="xl" style={styles.footer}>
        <Row
          gap="sm"
          justify="center"
          accessible
          aria-live="polite"
          aria-label={`${TOUR_CARDS[index].topic}, card ${index + 1} of ${TOUR_CARDS.length}`}>
          {TOUR_CARDS.map(({topic}, cardIndex) => (
            <View key={topic} style={[styles.dot, cardIndex === index && styles.currentDot]} />
          ))}
        </Row>
        <Button
          label={isLastCard ? finishLabel : 'Next'}
          onPress={isLastCard ? onFinish : () => setIndex(index + 1)}
        />
      </Stack>
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors, tones}) => ({
  header: {minHeight: SIZES.control},
  footer: {paddingBottom: SPACING.md},
  dot: {width: 8, height: 8, borderRadius: RADII.full, backgroundColor: colors.inputBorder},
  currentDot: {width: 24, backgroundColor: tones.accent.fill},
}));
