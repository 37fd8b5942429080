import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import type {UtcOffsets} from 'domain/time';
import {TimeSeriesChart} from 'src/components/charts';
import {Badge, Card, QuantityText, Row, Stack, Text} from 'src/components/common';
import type {Tone} from 'src/theme';

import type {TrendCardViewModel} from '../viewModel';

const TREND_CHART_HEIGHT = 160;

interface TrendCardProps {
  card: TrendCardViewModel;
  tone: Tone;
  utcOffsets: UtcOffsets;
  children?: ReactNode;
}

export function TrendCard({card, tone, utcOffsets, children}: TrendCardProps): ReactElement {
  const {heading, quantity, context, badge, chart} = card;
  return (
    <Card>
      <Stack gap="xs" accessible>
        <Row justify="space-between" gap="xs" wraps>
          <Text variant="overline" color="secondary">
            {heading}
          </Text>
          {badge && <Badge {...badge} />}
        </Row>
        <View>
          {quantity && <QuantityText quantity={quantity} variant="displaySmall" />}
          <Text variant={quantity ? 'caption' : 'bodySmall'} color="secondary">
            {context}
          </Text>
        </View>
      </Stack>
      <TimeSeriesChart
        {...chart}
        utcOffsets={utcOffsets}
        tone={tone}
        height={TREND_CHART_HEIGHT}
        isZeroBased={false}
        hasShortfall
        isDaily
      />
      {children}
    </Card>
  );
}
