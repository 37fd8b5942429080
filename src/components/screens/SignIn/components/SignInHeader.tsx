import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Logo, Row, Stack, Text} from 'src/components/common';
import {Scene} from 'src/components/illustrations/Scene';
import {SolarTable, Sun, Turbine} from 'src/components/illustrations/shapes';
import {RADII, SPACING} from 'src/theme';

const SCENE_HEIGHT = 200;

export function SignInHeader(): ReactElement {
  return (
    <View style={styles.card}>
      <Scene height={SCENE_HEIGHT}>
        <Sun x={316} y={42} />
        <Turbine x={226} y={146} scale={0.42} angleDeg={80} />
        <Turbine x={282} y={172} scale={0.82} angleDeg={-14} />
        <SolarTable x={22} y={178} scale={0.8} />
        <SolarTable x={80} y={178} scale={0.8} />
        <SolarTable x={138} y={178} scale={0.8} />
      </Scene>
      <Stack gap="sm">
        <Row>
          <Logo size={40} />
          <Text role="heading" variant="title" color="onSummary">
            Fieldwatt
          </Text>
        </Row>
        <Text color="onSummaryMuted" style={styles.tagline}>
          Every site, asset and visit in one place
        </Text>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 190,
    maxHeight: 300,
    marginVertical: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADII.large,
    overflow: 'hidden',
  },
  tagline: {maxWidth: '62%'},
});
