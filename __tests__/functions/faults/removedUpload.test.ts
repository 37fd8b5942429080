import {createTestOrganisation} from '__tests__/support/organisations';
import {createTestSite} from '__tests__/support/sites';
import {createTestServer} from '__tests__/support/testServer';
import {createTestVisit} from '__tests__/support/visits';
import {buildMedia} from 'domain/logbook/media';
import {getMediaCollection} from 'functions/src/logbook/collections';
import {logbookArea} from 'functions/src/logbook/logbookArea';

const JPEG = Buffer.from('ffd8ffe0', 'hex');

it('leaves no file when a photo is removed during its upload', async () => {
  const {context} = await createTestServer();
  const {orgId, engineer} = await createTestOrganisation(context);
  const visit = await createTestVisit(context, await createTestSite(context, orgId), engineer);
  const properties = {kind: 'photo', sizeBytes: JPEG.length, durationSec: null};
  const media = buildMedia(orgId, {id: 'entry', visitId: visit.id}, 0, properties);
  await getMediaCollection(context.firestore, orgId, visit.id).doc(media.id).set(media);
  const request = {context, member: engineer, orgId, key: media.storageKey, segments: [visit.id, media.id]};
  const put = context.mediaStore.put.bind(context.mediaStore);
  context.mediaStore.put = async (key, file) => {
    await logbookArea.writer.remove(request);
    await put(key, file);
  };

  const status = await logbookArea.writer.put(request, JPEG).catch(error => error.status);

  expect([status, await context.mediaStore.getInfo(media.storageKey)]).toEqual([404, null]);
});
