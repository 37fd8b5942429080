import {screen} from '@testing-library/react-native';

import {waitUntil} from 'dev/waitUntil';

import {fillField, pressButton} from './interactions';
import {openSiteAsEngineer, startVisit} from './visitFlow';

/** Ends on the Active screen of a visit that the server has. */
export async function openActiveVisit(options?: Parameters<typeof openSiteAsEngineer>[0]) {
  const flow = await openSiteAsEngineer(options);
  await startVisit();
  const visit = await flow.waitForVisit(() => true);
  const listDocuments = async (collectionId: string) =>
    (await flow.server.context.firestore.collectionGroup(collectionId).get()).docs.map(doc => doc.data());
  return {
    ...flow,
    visit,
    listEntries: () => listDocuments('logEntries'),
    listMedia: () => listDocuments('media'),
    waitForUploads: (expectedCount: number) =>
      waitUntil(async () => {
        const uploadedMedia = (await listDocuments('media')).filter(({uploaded}) => uploaded);
        return uploadedMedia.length === expectedCount && uploadedMedia;
      }),
  };
}

export async function takePhotos(photoCount: number) {
  for (let count = 1; count <= photoCount; count++) {
    await pressButton('Take photo');
    await screen.findByRole('button', {name: `Remove photo, ${count} of ${count}`});
  }
}

/** Goes from the Active screen through the editor and back. */
export async function addEntry(text: string, photoCount = 0) {
  await pressButton('Add entry');
  await fillField('Entry', text);
  await takePhotos(photoCount);
  await pressButton('Save entry');
  await screen.findByRole('heading', {name: 'Logbook'});
}
