import type {Position} from 'domain/charts/types';

export const NODE_SIZE = 46;
export const NODE_COLUMN_WIDTH = 124;
/** The two lines of text under a node, at the normal text size. */
const NODE_TEXT_HEIGHT = 46;
/** On a narrow phone the nodes move outwards, so that their lines stay visible. */
const MAX_INSET_RATIO = 0.19;
const ROW_GAP = 12;
const SINGLE_ROW_TOP_MARGIN = 18;

export interface FlowLayout {
  height: number;
  hub: Position;
  nodes: (Position & {path: string})[];
}

/** Places up to four nodes around a hub: two to a row, with a third alone under the hub. */
export function calculateFlowLayout(nodeCount: number, width: number, fontScale: number): FlowLayout {
  const nodeHeight = NODE_SIZE + NODE_TEXT_HEIGHT * fontScale;
  const hasFullRows = nodeCount === 4;
  const firstRowY = NODE_SIZE / 2 + (hasFullRows ? 0 : SINGLE_ROW_TOP_MARGIN);
  const secondRowY = firstRowY + (hasFullRows ? nodeHeight + ROW_GAP : NODE_SIZE * 2);
  const inset = Math.min(NODE_COLUMN_WIDTH / 2, width * MAX_INSET_RATIO);
  const hub = {x: width / 2, y: hasFullRows ? (firstRowY + secondRowY) / 2 : firstRowY};
  const nodes = Array.from({length: nodeCount}, (_, index) => {
    const y = index < 2 ? firstRowY : secondRowY;
    if (index === 2 && !hasFullRows) {
      return {x: hub.x, y, path: `M${hub.x} ${y}V${hub.y}`};
    }
    const x = index % 2 === 0 ? inset : width - inset;
    const bendX = hub.x + Math.sign(x - hub.x) * Math.abs(y - hub.y);
    return {x, y, path: `M${x} ${y}H${bendX}Q${hub.x} ${y} ${hub.x} ${hub.y}`};
  });
  return {hub, nodes, height: (nodeCount > 2 ? secondRowY : firstRowY) - NODE_SIZE / 2 + nodeHeight};
}
