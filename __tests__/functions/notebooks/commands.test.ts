import {runCommand} from '__tests__/support/commands';
import {createTestOrganisation} from '__tests__/support/organisations';
import {createTestAsset, createTestSite} from '__tests__/support/sites';
import {createTestServer} from '__tests__/support/testServer';
import {HOUR_MS, SECOND_MS} from 'domain/time';
import {getAssetCollection, getSiteCollection} from 'functions/src/collections';
import {
  getAccessNoteCollection,
  getNoteCollection,
  getSnapshotCollection,
} from 'functions/src/notebooks/collections';

async function setUpNotebook() {
  const {context, clock, runDueTasks} = await createTestServer();
  const {firestore} = context;
  const members = await createTestOrganisation(context);
  const {orgId} = members;
  const site = await createTestSite(context, orgId);
  const asset = await createTestAsset(context, site, {serial: 'S1', firmware: '1.2'});
  const readAll = async query => (await query.get()).docs.map(doc => doc.data());
  return {
    ...members,
    context,
    clock,
    asset,
    runDueTasks,
    editNotebook(member, edit, options?) {
      clock.advance(SECOND_MS);
      const defaults = {assetId: asset.id, noteId: null, baseBody: '', editedAt: clock.now()};
      return runCommand(context, member, 'editNotebook', {...defaults, ...edit}, options);
    },
    updateAsset: change =>
      runCommand(context, members.manager, 'updateAsset', {...asset, assetId: asset.id, ...change}),
    getAsset: async () => (await getAssetCollection(firestore, orgId).doc(asset.id).get()).data(),
    getRevision: async () =>
      (await getSiteCollection(firestore, orgId).doc(site.id).get()).get('fieldDataRevision'),
    listNotes: () => readAll(getNoteCollection(firestore, orgId)),
    listAccessNotes: () => readAll(getAccessNoteCollection(firestore, orgId)),
    listSnapshots: () => readAll(getSnapshotCollection(firestore, orgId).orderBy('takenAt')),
  };
}

describe('editNotebook', () => {
  it('stores the full prior values, with who and when', async () => {
    const {editNotebook, listSnapshots, getAsset, engineer, clock} = await setUpNotebook();
    await editNotebook(engineer, {section: 'wiring', body: 'Way 4'});
    await editNotebook(engineer, {section: 'access', body: 'Code 1234'});

    await editNotebook(engineer, {section: 'firmware', body: ' 1.3 ', baseBody: '1.2'});

    expect((await getAsset()).firmware).toBe('1.3');
    expect((await listSnapshots())[2]).toMatchObject({
      fields: {serial: 'S1', firmware: '1.2', wiring: 'Way 4', access: 'Code 1234'},
      changes: [{section: 'firmware', before: '1.2', after: '1.3'}],
      authorName: engineer.displayName,
      takenAt: clock.now(),
      isConcurrent: false,
    });
  });

  it('keeps an access note out of the collection that viewers read', async () => {
    const {editNotebook, listNotes, listAccessNotes, engineer} = await setUpNotebook();

    await editNotebook(engineer, {section: 'access', body: 'Code 1234'});

    expect([await listNotes(), await listAccessNotes()]).toMatchObject([[], [{body: 'Code 1234'}]]);
  });

  it('keeps both values when two people edit one field offline', async () => {
    const {editNotebook, listSnapshots, engineer, manager} = await setUpNotebook();

    await editNotebook(engineer, {section: 'firmware', body: '1.3', baseBody: '1.2'});
    await editNotebook(manager, {section: 'firmware', body: '1.4', baseBody: '1.2'});

    expect(await listSnapshots()).toMatchObject([
      {changes: [{before: '1.2', after: '1.3'}], isConcurrent: false},
      {changes: [{before: '1.3', after: '1.4'}], isConcurrent: true},
    ]);
  });

  it('does not let a replayed edit undo a later one', async () => {
    const {editNotebook, listSnapshots, getAsset, engineer, manager} = await setUpNotebook();
    await editNotebook(engineer, {section: 'firmware', body: '1.3'}, {commandId: 'first'});
    await editNotebook(manager, {section: 'firmware', body: '1.4'});

    await editNotebook(engineer, {section: 'firmware', body: '1.3'}, {commandId: 'first'});

    expect([(await getAsset()).firmware, (await listSnapshots()).length]).toEqual(['1.4', 2]);
  });

  it('stores no snapshot for an unchanged value', async () => {
    const {editNotebook, listSnapshots, engineer} = await setUpNotebook();

    await editNotebook(engineer, {section: 'firmware', body: '1.2'});

    expect(await listSnapshots()).toEqual([]);
  });

  it('dates an edit no later than its arrival', async () => {
    const {editNotebook, listSnapshots, engineer, clock} = await setUpNotebook();

    await editNotebook(engineer, {section: 'firmware', body: '1.3', editedAt: clock.now() + HOUR_MS});

    expect((await listSnapshots())[0].editedAt).toBe(clock.now());
  });

  it('deletes a free note for an empty body, and keeps its text in the snapshot', async () => {
    const {editNotebook, listNotes, listSnapshots, engineer} = await setUpNotebook();
    await editNotebook(engineer, {section: 'quirk', noteId: 'fan', body: 'Fan rattles'});

    await editNotebook(engineer, {section: 'quirk', noteId: 'fan', body: ''});

    expect(await listNotes()).toEqual([]);
    expect((await listSnapshots())[1].changes).toEqual([
      {section: 'quirk', before: 'Fan rattles', after: ''},
    ]);
  });

  it('refuses a change to another member’s free note', async () => {
    const {editNotebook, engineer, manager} = await setUpNotebook();
    await editNotebook(engineer, {section: 'general', noteId: 'note', body: 'Mine'});

    await expect(editNotebook(manager, {section: 'general', noteId: 'note', body: ''})).rejects.toMatchObject(
      {
        code: 'permission-denied',
      },
    );
  });

  it.each([
    ['a serial of two lines', {section: 'serial', body: 'A\nB'}],
    ['a note over 20,000 characters', {section: 'wiring', body: 'x'.repeat(20_001)}],
    ['a free note without an id', {section: 'quirk', body: 'Rattles'}],
    ['an unknown section', {section: 'name', body: 'Roof'}],
  ])('refuses %s', async (_name, edit) => {
    const {editNotebook, engineer} = await setUpNotebook();

    await expect(editNotebook(engineer, edit)).rejects.toMatchObject({code: 'invalid-argument'});
  });

  it('refuses the asset of another organisation', async () => {
    const {editNotebook, context} = await setUpNotebook();
    const {manager} = await createTestOrganisation(context, 'Other');

    await expect(editNotebook(manager, {section: 'wiring', body: 'Way 4'})).rejects.toMatchObject({
      code: 'not-found',
    });
  });
});

describe('Asset Edit', () => {
  it('stores one snapshot for a changed serial and firmware', async () => {
    const {updateAsset, listSnapshots} = await setUpNotebook();

    await updateAsset({serial: 'S2', firmware: '2.0'});

    expect(await listSnapshots()).toMatchObject([
      {fields: {serial: 'S1', firmware: '1.2'}, changes: [{after: 'S2'}, {after: '2.0'}]},
    ]);
  });

  it('keeps a newer notebook edit when the update leaves the field out', async () => {
    const {editNotebook, updateAsset, getAsset, engineer} = await setUpNotebook();
    await editNotebook(engineer, {section: 'firmware', body: '1.3'});

    await updateAsset({name: 'Renamed', serial: undefined, firmware: undefined});

    expect(await getAsset()).toMatchObject({name: 'Renamed', serial: 'S1', firmware: '1.3'});
  });
});

it('raises the site’s revision with each change that phones prefetch', async () => {
  const {editNotebook, updateAsset, getRevision, context, asset, manager} = await setUpNotebook();

  await editNotebook(manager, {section: 'wiring', body: 'Way 4'});
  await updateAsset({name: 'Renamed'});
  await runCommand(context, manager, 'createAsset', {...asset, assetId: 'second', sourceId: 'second'});
  await runCommand(context, manager, 'deleteAsset', {assetId: 'second'});

  expect(await getRevision()).toBe(4);
});

it('purges the notes and snapshots of a deleted asset', async () => {
  const notebook = await setUpNotebook();
  const {editNotebook, context, asset, manager} = notebook;
  await editNotebook(manager, {section: 'wiring', body: 'Way 4'});
  await editNotebook(manager, {section: 'access', body: 'Code 1234'});

  await runCommand(context, manager, 'deleteAsset', {assetId: asset.id});
  await notebook.runDueTasks();

  expect(
    await Promise.all([notebook.listNotes(), notebook.listAccessNotes(), notebook.listSnapshots()]),
  ).toEqual([[], [], []]);
});
