import {fireEvent, screen} from '@testing-library/react-native';

import {resetAppServer} from '__tests__/support/appServer';
import {chooseOption, fillField, pressButton} from '__tests__/support/interactions';
import {createTestOrganisation} from '__tests__/support/organisations';
import {renderApp} from '__tests__/support/renderApp';
import {getMemberCollection, getSiteCollection} from 'functions/src/collections';

import {dropNextReply, openTestSite} from './support';

const HELSINKI = {lat: 60.17, lng: 24.94};

async function openNewSite(device = {}) {
  const server = await resetAppServer();
  const {orgId, manager} = await createTestOrganisation(server.context);
  const app = await renderApp(server, {user: manager, device});
  await pressButton('Add site');
  await fillField('Name', 'Harbour');
  return {
    app,
    async saveSite() {
      await pressButton('Save site');
      await screen.findByRole('button', {name: 'Add asset'});
      return (await getSiteCollection(server.context.firestore, orgId).get()).docs[0].data();
    },
  };
}

async function openStoredSite() {
  const scenario = await openTestSite();
  await pressButton('Edit site');
  await screen.findByDisplayValue('Test Site');
  return scenario;
}

describe('a new site', () => {
  it('takes the time zone of a typed position, also when it is saved at once', async () => {
    const {saveSite} = await openNewSite();
    await fillField('Latitude', '-33,87');
    await fillField('Longitude', '151.21');

    expect(await saveSite()).toMatchObject({lat: -33.87, lng: 151.21, timezone: 'Australia/Sydney'});
  });

  it('has a geofence of 150 m by default', async () => {
    const {saveSite} = await openNewSite();
    await fillField('Latitude', '50.7');
    await fillField('Longitude', '-3.5');

    expect(await saveSite()).toMatchObject({geofenceRadiusM: 150});
  });

  it('saves an edit that follows a lost reply', async () => {
    const {saveSite} = await openNewSite({position: HELSINKI});
    await pressButton(/use my location/);
    await screen.findByText('Europe/Helsinki');
    dropNextReply('createSite');
    await pressButton('Save site');
    await screen.findByText(/can’t be reached/);

    await fillField('Name', 'North Harbour');

    expect(await saveSite()).toMatchObject({name: 'North Harbour'});
  });

  it('takes the current location after the permission prompt', async () => {
    const {saveSite} = await openNewSite({position: HELSINKI, permissions: {location: 'undetermined'}});

    await pressButton(/use my location/);
    await screen.findByText('Europe/Helsinki');

    expect(await saveSite()).toMatchObject(HELSINKI);
  });

  it('links to the phone’s settings when location is denied', async () => {
    const {app} = await openNewSite({permissions: {location: 'denied'}});

    await pressButton(/use my location/);
    await pressButton('Open settings');

    expect(app.device.permissions.state.getState().openSettingsCount).toBe(1);
  });

  it('takes a position from the map', async () => {
    const {saveSite} = await openNewSite();

    await pressButton('Use map');
    fireEvent(screen.getByTestId('site-map'), 'pressPosition', HELSINKI);
    await pressButton('Use this position');

    expect(await saveSite()).toMatchObject(HELSINKI);
  });

  it('keeps a chosen time zone when the position changes', async () => {
    const {saveSite} = await openNewSite({position: HELSINKI});
    await pressButton('Time zone');
    await fillField('Search', 'new york');
    await chooseOption('America/New York');

    await pressButton(/use my location/);
    await screen.findByText('This position is in Europe/Helsinki.');

    expect(await saveSite()).toMatchObject({timezone: 'America/New_York'});
  });

  it('shows an error under a missing position', async () => {
    await openNewSite();

    await pressButton('Save site');

    expect(await screen.findByText('Enter a latitude between −90 and 90.')).toBeOnTheScreen();
  });

  it('asks before typed text is discarded', async () => {
    await openNewSite();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Harbour')).toBeOnTheScreen();
  });

  it('cannot be saved offline', async () => {
    const {app} = await openNewSite();

    await app.setOnline(false);

    expect(screen.getByRole('button', {name: 'Save site'})).toBeDisabled();
  });
});

describe('a stored site', () => {
  it('saves prices with their date and currency', async () => {
    const {readSite} = await openStoredSite();
    await pressButton('Prices');
    await fillField('Currency', 'gbp');
    await pressButton('Add prices');
    await fillField('You buy at', '0.28');
    await fillField('You sell at', '0.15');
    await pressButton('From');
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '2026-01-01');

    await pressButton('Save site');
    await screen.findByText('Site saved');

    expect(await readSite()).toMatchObject({
      currency: 'GBP',
      tariffs: [{effectiveFrom: '2026-01-01', importPricePerKwh: 0.28, exportPricePerKwh: 0.15}],
    });
  });

  it('expands a collapsed card that has an error', async () => {
    await openStoredSite();
    await pressButton('CO₂ factor');
    await fillField('CO₂ of grid electricity', '230');
    await pressButton('CO₂ factor');

    await pressButton('Save site');

    expect(await screen.findByText(/For 230 g, enter 0.23/)).toBeOnTheScreen();
  });

  it('keeps another manager’s change to a field that the user did not edit', async () => {
    const {site, runAsManager, readSite} = await openStoredSite();
    await fillField('Name', 'Renamed');
    await runAsManager('updateSite', {...site, siteId: site.id, geofenceRadiusM: 400});
    await screen.findByText('Within 400 m of the pin');

    await pressButton('Save site');
    await screen.findByText('Site saved');

    expect(await readSite()).toMatchObject({name: 'Renamed', geofenceRadiusM: 400});
  });

  it('keeps the typed text when the save is refused', async () => {
    const {site, runAsManager} = await openStoredSite();
    await fillField('Name', 'Renamed');
    await runAsManager('deleteSite', {siteId: site.id});

    await pressButton('Save site');

    expect(await screen.findByText('This site has been deleted.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Renamed')).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    const {readSite} = await openStoredSite();

    await pressButton('Delete site');
    await pressButton('Delete for good');
    await screen.findByText('Add your first site');

    expect(await readSite()).toBeUndefined();
  });

  it('closes when the user is no longer a manager', async () => {
    const {server, manager} = await openStoredSite();

    await getMemberCollection(server.context.firestore, manager.orgId)
      .doc(manager.userId)
      .update({role: 'viewer'});
    await screen.findByRole('heading', {name: 'Portfolio'});

    expect(screen.queryByRole('button', {name: 'Save site'})).toBeNull();
  });
});
