import {NavigationContainer} from '@react-navigation/native';
import {render, screen} from '@testing-library/react-native';

import {buildReportingSite, CONNECTED_TIME} from '__tests__/support/liveValues';
import {createFakeDevice} from 'dev/fakes/index';
import {SiteList} from 'src/components/screens/Portfolio/components/SiteList';
import {DeviceContext} from 'src/device';

it('renders only the card of the site that changed', async () => {
  const device = createFakeDevice();
  const [ridge, weir] = ['Ridge', 'Weir'].map(name => buildReportingSite({name, power: {generationKw: 1}}));
  const createList = (sites, now) => (
    <DeviceContext value={device}>
      <NavigationContainer>
        <SiteList sites={sites} time={{...CONNECTED_TIME, now}} searchText={null} onRefresh={() => {}} />
      </NavigationContainer>
    </DeviceContext>
  );
  render(createList([ridge, weir], CONNECTED_TIME.now));
  // A render gives an element a new props object.
  const weirProps = (await screen.findByText('Weir')).props;

  const updatedRidge = buildReportingSite({id: ridge.id, name: 'Ridge', power: {generationKw: 2}});
  screen.rerender(createList([updatedRidge, weir], CONNECTED_TIME.now + 1));

  expect(screen.getByRole('button', {name: /^Ridge, OK, 2\.0 kW/})).toBeOnTheScreen();
  expect(screen.getByText('Weir').props).toBe(weirProps);
});
