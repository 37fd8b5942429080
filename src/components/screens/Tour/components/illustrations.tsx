import type {ReactElement} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';

import {PALETTE} from 'src/components/illustrations/palette';
import {
  Bar,
  Confirmation,
  Label,
  Marker,
  Panel,
  SolarTable,
  Stroke,
  Sun,
  Turbine,
} from 'src/components/illustrations/shapes';

/** The height of the canvas that these are drawn for. */
export const TOUR_SCENE_HEIGHT = 360;

const OUTPUT_CURVE = 'M16 104C36 103 48 98 62 88S86 80 98 74S124 64 136 68S152 62 164 60';

export function PortfolioIllustration(): ReactElement {
  return (
    <>
      <Sun x={296} y={66} />
      <Turbine x={222} y={282} scale={0.62} angleDeg={70} />
      <Turbine x={290} y={296} scale={1.25} angleDeg={18} />
      <SolarTable x={42} y={286} scale={0.75} />
      <SolarTable x={98} y={286} scale={0.75} />
      <SolarTable x={26} y={326} />
      <SolarTable x={98} y={326} />
      <SolarTable x={170} y={326} />
      <Panel x={28} y={44} width={188} height={144}>
        <Label x={16} y={26} size={11} fill={PALETTE.muted}>
          Generating now
        </Label>
        <Label x={16} y={54} size={24}>
          940 kW
        </Label>
        <Path d={`${OUTPUT_CURVE}V110H16z`} fill={PALETTE.accent} opacity={0.16} />
        <Stroke d={OUTPUT_CURVE} color={PALETTE.line} />
        <Marker x={164} y={60} color={PALETTE.line} />
        <Bar x={16} y={122} width={78} fill={PALETTE.solar} />
        <Bar x={97} y={122} width={48} fill={PALETTE.wind} />
        <Bar x={148} y={122} width={24} fill={PALETTE.hydro} />
      </Panel>
    </>
  );
}

const MORNING_OUTPUT = 'M20 142C56 140 70 96 98 66C108 55 118 48 128 44';
const REDUCED_OUTPUT = 'L138 96L154 92L170 97L186 99L204 108';

export function AlertsIllustration(): ReactElement {
  return (
    <>
      <SolarTable x={140} y={338} scale={0.75} />
      <SolarTable x={28} y={338} scale={0.75} />
      <SolarTable x={84} y={338} scale={0.75} />
      <Panel x={44} y={104} width={272} height={166}>
        <Path d="M20 42h232M20 92h232M20 142h232" stroke={PALETTE.inset} />
        <Path d={`${MORNING_OUTPUT}${REDUCED_OUTPUT}V142z`} fill={PALETTE.solar} opacity={0.14} />
        <Path d={`M128 44${REDUCED_OUTPUT}V74C180 42 152 34 128 44z`} fill={PALETTE.warning} opacity={0.38} />
        <Stroke d="M128 44C152 34 180 42 204 74S236 132 252 140" color={PALETTE.muted} width={2} isDashed />
        <Stroke d={MORNING_OUTPUT + REDUCED_OUTPUT} color={PALETTE.solar} width={3} />
        <Marker x={204} y={108} color={PALETTE.solar} />
      </Panel>
      <Panel x={26} y={54} width={252} height={64} fill={PALETTE.paper}>
        <Circle cx={33} cy={32} r={19} fill={PALETTE.warning} />
        <Path
          d="M33 21a7.5 7.5 0 0 1 7.5 7.5V34l2.5 4H23l2.5 -4v-5.5A7.5 7.5 0 0 1 33 21zM30 40h6a3 3 0 0 1 -6 0z"
          fill={PALETTE.ink}
        />
        <Label x={62} y={29} size={13} fill={PALETTE.ink}>
          Roof array
        </Label>
        <Label x={62} y={46} size={11} fill={PALETTE.outline}>
          Producing less than expected
        </Label>
      </Panel>
    </>
  );
}

const QR_FINDERS = 'M16 16h16v16H16zM48 16h16v16H48zM16 48h16v16H16z';
const QR_MODULES =
  'M21 21h6v6h-6zM53 21h6v6h-6zM21 53h6v6h-6zM37 14h6v6h-6zM37 26h6v12h-6zM14 37h12v6H14zM31 37h6v6h-6z' +
  'M43 38h6v12h-6zM55 37h11v6H55zM37 50h6v16h-6zM49 50h11v6H49zM60 56h6v10h-6zM48 60h6v6h-6z';

export function VisitsIllustration(): ReactElement {
  return (
    <>
      <Panel x={40} y={56} width={264} height={222}>
        <Path
          d="M1 178C60 150 110 200 170 190S230 164 263 170"
          fill="none"
          stroke={PALETTE.wind}
          strokeWidth={13}
          opacity={0.2}
        />
        <Path d="M1 62L263 38M62 1L84 221M218 1L238 221" stroke={PALETTE.inset} strokeWidth={8} />
        <Circle
          cx={150}
          cy={104}
          r={66}
          fill={PALETTE.accent}
          fillOpacity={0.13}
          stroke={PALETTE.accent}
          strokeOpacity={0.6}
        />
        <SolarTable x={148} y={146} scale={0.55} />
        <Stroke d="M66 36L75 128L112 136L122 116L150 108" color={PALETTE.line} width={3} isDashed />
        <Marker x={66} y={36} color={PALETTE.paper} />
        <Path d="M150 106C140 94 132 85 132 74a18 18 0 0 1 36 0c0 11 -8 20 -18 32z" fill={PALETTE.accent} />
        <Circle cx={150} cy={74} r={7} fill={PALETTE.ink} />
      </Panel>
      <Panel x={22} y={232} width={80} height={80} fill={PALETTE.paper} angleDeg={-7}>
        <Path d={QR_FINDERS} fill="none" stroke={PALETTE.ink} strokeWidth={4} strokeLinejoin="round" />
        <Path d={QR_MODULES} fill={PALETTE.ink} />
      </Panel>
      <Confirmation x={214} y={38} width={120}>
        Checked in
      </Confirmation>
    </>
  );
}

const NOTEBOOK_FIELDS = [
  {label: 'Serial', valueWidth: 104},
  {label: 'Firmware', valueWidth: 52},
  {label: 'Wiring', valueWidth: 120},
  {label: 'Access', valueWidth: 84},
];

export function NotebooksIllustration(): ReactElement {
  return (
    <>
      <Stroke d="M62 250v44q0 14 -14 14H26M90 250v60q0 14 14 14h60" color={PALETTE.line} width={3} />
      <Panel x={28} y={124} width={96} height={130}>
        <Rect x={16} y={18} width={64} height={44} rx={8} fill={PALETTE.ink} />
        <Stroke d="M25 40q6 -22 11.5 0t11.5 0t11.5 0t11.5 0" color={PALETTE.solar} width={2} />
        <Marker x={24} y={80} color={PALETTE.accent} />
        <Bar x={16} y={98} width={64} />
        <Bar x={16} y={109} width={64} />
      </Panel>
      <Panel x={146} y={46} width={180} height={224} fill={PALETTE.paper} angleDeg={4}>
        <Path d="M136 0h22v38l-11 -9 -11 9z" fill={PALETTE.warning} />
        {NOTEBOOK_FIELDS.map(({label, valueWidth}, index) => (
          <G key={label} transform={`translate(28 ${38 + index * 47})`}>
            <Stroke d="M-35 4h16" color={PALETTE.accent} width={6} />
            <Label x={0} y={0} fill={PALETTE.ink}>
              {label}
            </Label>
            <Bar x={0} y={9} width={valueWidth} fill={PALETTE.muted} />
          </G>
        ))}
      </Panel>
      <Confirmation x={192} y={266} width={142}>
        Saved offline
      </Confirmation>
    </>
  );
}

const MONTHLY_BAR_HEIGHTS = [26, 38, 54, 70, 82, 74, 58];

export function ReportsIllustration(): ReactElement {
  return (
    <>
      <Turbine x={318} y={316} scale={0.66} angleDeg={95} />
      <Panel x={52} y={78} width={176} height={226} angleDeg={-8}>
        <Bar x={18} y={24} width={80} />
        <Bar x={18} y={40} width={56} />
      </Panel>
      <Panel x={100} y={46} width={184} height={244} fill={PALETTE.paper} angleDeg={3}>
        <Label x={20} y={34} size={14} fill={PALETTE.ink}>
          Performance
        </Label>
        <Bar x={20} y={44} width={70} fill={PALETTE.muted} />
        {MONTHLY_BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={height}
            x={20 + index * 21.5}
            y={150 - height}
            width={15}
            height={height}
            rx={4}
            fill={index === 4 ? PALETTE.deepAccent : PALETTE.accent}
          />
        ))}
        <Circle cx={44} cy={196} r={20} fill="none" stroke={PALETTE.wind} strokeWidth={8} />
        <Path d="M44 176a20 20 0 1 1 -19 26" fill="none" stroke={PALETTE.solar} strokeWidth={8} />
        <Bar x={84} y={180} width={80} fill={PALETTE.muted} />
        <Bar x={84} y={194} width={58} fill={PALETTE.muted} />
        <Bar x={84} y={208} width={70} fill={PALETTE.muted} />
      </Panel>
      <Confirmation x={30} y={282} width={116}>
        PDF ready
      </Confirmation>
    </>
  );
}
