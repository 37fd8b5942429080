import {render, screen} from '@testing-library/react-native';
import {create} from 'qrcode';
import Svg, {Path} from 'react-native-svg';

import {QrCode} from 'src/components/screens/SiteQrCode/QrCode';

const TEXT = 'fieldwatt:3f2a9c1e-7b64-4d05-9a18-c5e2d7f04b36';
const QUIET_ZONE_MODULE_COUNT = 4;
const {modules} = create(TEXT, {errorCorrectionLevel: 'Q'});

it('draws exactly the dark modules, each in its row and column', () => {
  render(<QrCode text={TEXT} size={200} />);

  const drawnModules = new Uint8Array(modules.size ** 2);
  for (const [, x, y] of screen.UNSAFE_getByType(Path).props.d.matchAll(/M(\d+) (\d+)h1v1h-1z/g)) {
    drawnModules[(y - QUIET_ZONE_MODULE_COUNT) * modules.size + (x - QUIET_ZONE_MODULE_COUNT)] = 1;
  }
  expect([...drawnModules]).toEqual([...modules.data]);
});

it('leaves a quiet zone of four modules on each side', () => {
  render(<QrCode text={TEXT} size={200} />);

  const sideLength = modules.size + 2 * QUIET_ZONE_MODULE_COUNT;
  expect(screen.UNSAFE_getByType(Svg).props.viewBox).toBe(`0 0 ${sideLength} ${sideLength}`);
});
