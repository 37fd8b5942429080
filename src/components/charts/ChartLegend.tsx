import type {ReactElement} from 'react';
import Svg, {Line, Rect} from 'react-native-svg';

import {Row, Text} from 'src/components/common';
import {useTheme, type Tone} from 'src/theme';

import {SHORTFALL_OPACITY} from './ChartUnderlay';

export const EXPECTED_DASH_PATTERN = [4, 3];

interface ChartLegendProps {
  tone: Tone;
  actualLabel: string;
  /** Null when the chart has no second line. */
  expectedLabel: string | null;
  hasShortfall: boolean;
  hasCurtailment: boolean;
  note: string | null;
}

export function ChartLegend({
  tone,
  actualLabel,
  expectedLabel,
  hasShortfall,
  hasCurtailment,
  note,
}: ChartLegendProps): ReactElement {
  const {text, tones} = useTheme();
  const line = {x1: 0, x2: 14, y1: 5, y2: 5, strokeWidth: 2};
  return (
    <Row wraps aria-hidden style={{rowGap: 0}}>
      {expectedLabel !== null && (
        <>
          <LegendItem label={actualLabel} marker={<Line {...line} stroke={text[tone]} />} />
          <LegendItem
            label={expectedLabel}
            marker={<Line {...line} stroke={text.tertiary} strokeDasharray={EXPECTED_DASH_PATTERN} />}
          />
        </>
      )}
      {hasShortfall && <AreaLegendItem label="Shortfall" color={tones.warning.fill} />}
      {hasCurtailment && <AreaLegendItem label="Held back" color={tones.neutral.fill} />}
      {note !== null && (
        <Text variant="caption" color="tertiary">
          {note}
        </Text>
      )}
    </Row>
  );
}

function AreaLegendItem({label, color}: {label: string; color: string}): ReactElement {
  const marker = <Rect x={3} width={10} height={10} rx={3} fill={color} opacity={SHORTFALL_OPACITY * 1.5} />;
  return <LegendItem label={label} marker={marker} />;
}

function LegendItem({label, marker}: {label: string; marker: ReactElement}): ReactElement {
  return (
    <Row gap="xs">
      <Svg width={16} height={10}>
        {marker}
      </Svg>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Row>
  );
}
