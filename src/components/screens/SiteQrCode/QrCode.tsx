import {create, type BitMatrix} from 'qrcode';
import {useMemo, type ReactElement, type Ref} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';

/** Scanners need this blank margin. */
const QUIET_ZONE_MODULE_COUNT = 4;

/** Returns an SVG path with a unit square for each dark module. */
function buildPath(modules: BitMatrix): string {
  let path = '';
  for (let rowIndex = 0; rowIndex < modules.size; rowIndex++) {
    for (let columnIndex = 0; columnIndex < modules.size; columnIndex++) {
      if (modules.get(rowIndex, columnIndex)) {
        path += `M${columnIndex + QUIET_ZONE_MODULE_COUNT} ${rowIndex + QUIET_ZONE_MODULE_COUNT}h1v1h-1z`;
      }
    }
  }
  return path;
}

interface QrCodeProps {
  text: string;
  size: number;
  ref?: Ref<Svg>;
}

/** Black on white in both themes. Level Q keeps it readable with a quarter of it weathered away. */
export function QrCode({text, size, ref}: QrCodeProps): ReactElement {
  const {path, sideLength} = useMemo(() => {
    const {modules} = create(text, {errorCorrectionLevel: 'Q'});
    return {path: buildPath(modules), sideLength: modules.size + 2 * QUIET_ZONE_MODULE_COUNT};
  }, [text]);
  return (
    <Svg ref={ref} width={size} height={size} viewBox={`0 0 ${sideLength} ${sideLength}`}>
      <Rect width={sideLength} height={sideLength} fill="white" />
      <Path d={path} fill="black" />
    </Svg>
  );
}
