import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';

import {Stack, Text} from 'src/components/common';
import {Scene} from 'src/components/illustrations/Scene';
import {MOTION, RADII, SPACING} from 'src/theme';

import {TOUR_CARDS, type TourCardContent} from '../cards';
import {getIndexAfterSwipe} from '../viewModel';
import {TOUR_SCENE_HEIGHT} from './illustrations';

const CARD_COUNT = TOUR_CARDS.length;
const ACTIVATION_DISTANCE = 12;

function TourCard({card, isCurrent}: {card: TourCardContent; isCurrent: boolean}): ReactElement {
  return (
    <Stack gap="xxl" justify="center" isFlexible aria-hidden={!isCurrent} style={styles.card}>
      <View style={styles.illustration}>
        <Scene height={TOUR_SCENE_HEIGHT}>
          <card.Illustration />
        </Scene>
      </View>
      <Stack gap="sm" style={styles.text}>
        <Text variant="overline" color="accent" align="center">
          {card.topic}
        </Text>
        <Text role="heading" variant="title" align="center">
          {card.title}
        </Text>
        <Text color="secondary" align="center">
          {card.body}
        </Text>
      </Stack>
    </Stack>
  );
}

export function TourPager({
  index,
  onChange,
}: {
  index: number;
  onChange: (index: number) => void;
}): ReactElement {
  const [cardWidth, setCardWidth] = useState(0);
  /** The index, with a fraction while the cards move. */
  const position = useSharedValue(index);
  useEffect(() => position.set(withTiming(index, {duration: MOTION.slowMs})), [index, position]);

  const swipe = usePanGesture({
    testID: 'tour-swipe',
    runOnJS: true,
    enabled: cardWidth > 0,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({translationX}) => position.set(index - translationX / cardWidth),
    onDeactivate: event => {
      const nextIndex = getIndexAfterSwipe(event, {index, cardCount: CARD_COUNT, cardWidth});
      position.set(withTiming(nextIndex, {duration: MOTION.slowMs}));
      onChange(nextIndex);
    },
  });
  const trackStyle = useAnimatedStyle(
    () => ({transform: [{translateX: -position.value * cardWidth}]}),
    [position, cardWidth],
  );

  return (
    <GestureDetector gesture={swipe}>
      <View
        testID="tour-pager"
        style={styles.viewport}
        onLayout={event => setCardWidth(event.nativeEvent.layout.width)}>
        <Animated.View style={[styles.track, trackStyle]}>
          {TOUR_CARDS.map((card, cardIndex) => (
            <TourCard key={card.topic} card={card} isCurrent={cardIndex === index} />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, marginHorizontal: -SPACING.lg, overflow: 'hidden'},
  track: {flex: 1, flexDirection: 'row', width: `${CARD_COUNT * 100}%`},
  card: {paddingHorizontal: SPACING.lg},
  // On a small phone, or with large text, the illustration gives up its height first.
  illustration: {flex: 1, maxHeight: 380, borderRadius: RADII.large, overflow: 'hidden'},
  text: {minHeight: 128, paddingHorizontal: SPACING.sm},
});
