import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook, waitFor} from '@testing-library/react-native';

import {createRoofSite} from '__tests__/support/alertFlow';
import {registerCleanup} from '__tests__/support/cleanup';
import {createTestClient} from '__tests__/support/testClient';
import {getPageRef} from 'functions/src/publicPages/collections';
import {usePageSettings} from 'src/components/screens/PublicPageSettings/usePageSettings';
import {DeviceContext} from 'src/device';
import {OrganisationContext} from 'src/hooks/useOrganisation';
import {BackendContext} from 'src/networking/backend';

/** Renders `usePageSettings`. The test stands in for the listener: it passes each page to `rerender`. */
async function renderPageSettings() {
  const site = await createRoofSite();
  const {device, backend} = await createTestClient(site, {user: site.manager});
  const queryClient = new QueryClient();
  registerCleanup(() => queryClient.clear());
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
  const wrapper = ({children}) => (
    <DeviceContext value={device}>
      <BackendContext value={backend}>
        <OrganisationContext value={{member: site.manager}}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </OrganisationContext>
      </BackendContext>
    </DeviceContext>
  );
  const {result, rerender} = renderHook(page => usePageSettings(site.address.siteId, page), {
    wrapper,
    initialProps: null,
  });
  const readPage = async () => (await getPageRef(site.context.firestore, site.address).get()).data();
  return {
    site,
    result,
    rerender,
    readPage,
    /** Resolves to the stored page once the reply has arrived. */
    async saveChange(change) {
      await act(async () => result.current.saveChange(change));
      await waitFor(async () => expect(await readPage()).toMatchObject(change));
      await waitFor(() => expect(result.current).toMatchObject({isSaving: false, settings: change}));
      return readPage();
    },
  };
}

it('keeps a metric hidden when the listener delivers an earlier save late', async () => {
  const {rerender, saveChange} = await renderPageSettings();
  const earlierPage = await saveChange({metrics: ['power', 'consumption']});
  await saveChange({metrics: ['power']});

  rerender(earlierPage);

  expect(await saveChange({enabled: true})).toMatchObject({metrics: ['power']});
});

it('shows a later save by another manager', async () => {
  const {site, result, rerender, readPage, saveChange} = await renderPageSettings();
  await saveChange({metrics: ['power']});

  await site.run('savePublicPage', {siteId: site.address.siteId, enabled: true, metrics: ['energy']});
  rerender(await readPage());

  expect(result.current.settings).toEqual({enabled: true, metrics: ['energy']});
});

it('shows a stored page that has no settingsRevision', async () => {
  const {result, rerender} = await renderPageSettings();

  rerender({enabled: true, metrics: ['battery']});

  expect(result.current.settings).toEqual({enabled: true, metrics: ['battery']});
});
