import type {ReactElement} from 'react';

import {Scene} from './Scene';
import {SolarTable, Sun, Turbine} from './shapes';

const SCENE_HEIGHT = 200;

/** Panels and turbines on hills. Fills its parent. */
export function Landscape(): ReactElement {
  return (
    <Scene height={SCENE_HEIGHT}>
      <Sun x={316} y={42} />
      <Turbine x={226} y={146} scale={0.42} angleDeg={80} />
      <Turbine x={282} y={172} scale={0.82} angleDeg={-14} />
      <SolarTable x={22} y={178} scale={0.8} />
      <SolarTable x={80} y={178} scale={0.8} />
      <SolarTable x={138} y={178} scale={0.8} />
    </Scene>
  );
}
