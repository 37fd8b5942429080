import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Logo, Row, Stack, Text} from 'src/components/common';
import {Landscape} from 'src/components/illustrations/Landscape';
import {RADII, SPACING} from 'src/theme';

export function SignInHeader(): ReactElement {
  return (
    <View style={styles.card}>
      <Landscape />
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
