import {useNavigation} from '@react-navigation/native';
import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {
  Icon,
  PressableScale,
  QuantityText,
  Row,
  Stack,
  StatusDot,
  StatusLine,
  Text,
} from 'src/components/common';
import {createThemedStyles, RADII, SPACING, useTheme} from 'src/theme';

import type {SummaryViewModel} from '../viewModel';
import {GenerationCurve} from './GenerationCurve';

function SummaryGradient(): ReactElement {
  const {gradient} = useTheme().summary;
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            {gradient.map((color, index) => (
              <Stop key={color} offset={index / (gradient.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

function SourceShares({shares}: Pick<SummaryViewModel, 'shares'>): ReactElement {
  const {tones} = useTheme();
  const styles = useStyles();
  const activeShares = shares.filter(({powerKw}) => powerKw > 0);
  const totalKw = activeShares.reduce((sum, {powerKw}) => sum + powerKw, 0);
  return (
    <Stack gap="sm">
      <View style={[styles.shareBar, activeShares.length === 0 && styles.emptyShareBar]}>
        {activeShares.map(({type, powerKw}) => (
          <View
            key={type}
            style={[styles.share, {flexGrow: (powerKw / totalKw) * 100, backgroundColor: tones[type].fill}]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {shares.map(({type, label}) => (
          <StatusLine key={type} status={type} label={label} color="onSummaryMuted" />
        ))}
      </View>
    </Stack>
  );
}

function SummaryFigure({label, quantity, opensAlerts}: SummaryViewModel['figures'][number]): ReactElement {
  const navigation = useNavigation();
  const content = (
    <>
      <Text variant="caption" color="onSummaryMuted">
        {label}
      </Text>
      <Row gap="none">
        <QuantityText quantity={quantity} variant="subheading" color="onSummary" unitColor="onSummaryMuted" />
        {opensAlerts && <Icon name="chevron-right" size={20} color="onSummaryMuted" />}
      </Row>
    </>
  );
  return opensAlerts ? (
    <PressableScale
      aria-label={label}
      hitSlop={SPACING.sm}
      onPress={() => navigation.navigate('Main', {screen: 'Alerts'})}>
      {content}
    </PressableScale>
  ) : (
    <View>{content}</View>
  );
}

export function SummaryCard({summary}: {summary: SummaryViewModel}): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={summary.accessibilityLabel} style={styles.card}>
      <SummaryGradient />
      <View>
        <Row justify="space-between" style={styles.headingRow}>
          <Text variant="overline" color="onSummaryMuted">
            {summary.heading}
          </Text>
          {summary.isLive && (
            <View style={styles.liveBadge}>
              <StatusDot status="accent" />
              <Text variant="micro" weight="semibold" color="onSummary">
                Live
              </Text>
            </View>
          )}
        </Row>
        <Row wraps align="baseline" justify="space-between" gap="none">
          <QuantityText
            quantity={summary.generation}
            variant="display"
            color="onSummary"
            unitColor="onSummaryMuted"
          />
          <Text variant="caption" color="onSummaryMuted">
            {summary.performance}
          </Text>
        </Row>
        {summary.shares.length > 0 && <GenerationCurve />}
      </View>
      {summary.shares.length > 0 && <SourceShares shares={summary.shares} />}
      {summary.offlineNote !== null && (
        <StatusLine status="offline" label={summary.offlineNote} color="onSummaryMuted" />
      )}
      <Row wraps justify="space-between" gap="sm" style={styles.figures}>
        {summary.figures.map(figure => (
          <SummaryFigure key={figure.label} {...figure} />
        ))}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({summary}) => ({
  card: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
    overflow: 'hidden',
    borderRadius: RADII.large,
    backgroundColor: summary.gradient[1],
  },
  headingRow: {minHeight: 26},
  liveBadge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: summary.overlay,
  },
  shareBar: {height: 8, flexDirection: 'row', gap: 2, borderRadius: RADII.full},
  emptyShareBar: {backgroundColor: summary.overlay},
  share: {minWidth: 8, borderRadius: RADII.full},
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md},
  figures: {paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: summary.divider},
}));
