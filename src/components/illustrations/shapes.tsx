import type {ReactElement, ReactNode} from 'react';
import {Circle, G, Path, Rect, Text} from 'react-native-svg';

import {FONTS} from 'src/theme';

import {PALETTE} from './palette';

interface Position {
  x: number;
  y: number;
}

const BLADE_ANGLES_DEG = [0, 120, 240];

/** Stands with the foot of its tower at `x`, `y`. */
export function Turbine({
  x,
  y,
  scale = 1,
  angleDeg = 0,
}: Position & {scale?: number; angleDeg?: number}): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill={PALETTE.paper}>
      <Path d="M-3.4 0L-1.5 -84h3L3.4 0z" opacity={0.72} />
      {BLADE_ANGLES_DEG.map(bladeDeg => (
        <Path
          key={bladeDeg}
          d="M-1.6 0C-2 -18 -1.2 -36 0 -48C2.4 -34 6.6 -14 1.8 0z"
          transform={`translate(0 -84) rotate(${angleDeg + bladeDeg})`}
        />
      ))}
      <Circle cy={-84} r={4} fill={PALETTE.wind} stroke={PALETTE.paper} strokeWidth={1.5} />
    </G>
  );
}

/** Stands with the left end of its front edge at `x`, `y`. */
export function SolarTable({x, y, scale = 1}: Position & {scale?: number}): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M12 0v8M52 0v8" stroke={PALETTE.paper} strokeWidth={2} strokeLinecap="round" opacity={0.6} />
      <Path
        d="M0 0l12 -24h60l-12 24z"
        fill={PALETTE.ink}
        stroke={PALETTE.solar}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
      <Path d="M6 -12h60M15 0l12 -24M30 0l12 -24M45 0l12 -24" stroke={PALETTE.solar} opacity={0.7} />
      <Path d="M30 0l12 -24h15l-12 24z" fill={PALETTE.solar} opacity={0.28} />
    </G>
  );
}

export function Sun({x, y}: Position): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`} fill={PALETTE.warning}>
      <Circle r={42} opacity={0.07} />
      <Circle r={28} opacity={0.14} />
      <Circle r={16} />
    </G>
  );
}

interface PanelProps extends Position {
  width: number;
  height: number;
  fill?: string;
  angleDeg?: number;
  /** Positioned from the panel's top left corner. */
  children?: ReactNode;
}

/** A floating card. */
export function Panel({
  x,
  y,
  width,
  height,
  fill = PALETTE.panel,
  angleDeg = 0,
  children,
}: PanelProps): ReactElement {
  const shape = {width, height, rx: Math.min(18, height / 2)};
  return (
    <G transform={`translate(${x} ${y}) rotate(${angleDeg})`}>
      <Rect {...shape} y={6} fill={PALETTE.ink} opacity={0.3} />
      <Rect {...shape} fill={fill} stroke={PALETTE.line} strokeOpacity={0.22} />
      {children}
    </G>
  );
}

export function Label({
  size = 12,
  fill = PALETTE.paper,
  ...props
}: Position & {size?: number; fill?: string; children: string}): ReactElement {
  return <Text fontFamily={FONTS.semibold} fontSize={size} fill={fill} {...props} />;
}

/** Stands for a line of text, or is a segment of a bar. */
export function Bar({
  fill = PALETTE.outline,
  ...props
}: Position & {width: number; fill?: string}): ReactElement {
  return <Rect height={6} rx={3} fill={fill} {...props} />;
}

export function Stroke({
  d,
  color,
  width = 2.5,
  isDashed = false,
}: {
  d: string;
  color: string;
  width?: number;
  isDashed?: boolean;
}): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDashed ? '4 6' : undefined}
    />
  );
}

export function Marker({x, y, color}: Position & {color: string}): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`} fill={color}>
      <Circle r={10} opacity={0.25} />
      <Circle r={4.5} />
    </G>
  );
}

/** A pill with a tick, which confirms something. */
export function Confirmation({
  x,
  y,
  width,
  children,
}: Position & {width: number; children: string}): ReactElement {
  return (
    <Panel x={x} y={y} width={width} height={36} fill={PALETTE.accent}>
      <Stroke d="M15 18.5l4.5 4.5 8 -9" color={PALETTE.ink} />
      <Label x={35} y={22.5} fill={PALETTE.ink}>
        {children}
      </Label>
    </Panel>
  );
}
