import {randomUUID} from 'node:crypto';

import {Query} from 'firebase-admin/firestore';

import {FREE_SECTIONS, NOTE_SECTIONS} from 'domain/notebooks/types';
import {createRollupDocument, replaceRows, YEAR_LAYOUT} from 'domain/rollups/rollupDocument';
import {getMemberCollection, getSiteCollection} from 'functions/src/collections';
import {getLogEntryCollection, getMediaCollection} from 'functions/src/logbook/collections';
import {getReadingYearCollection} from 'functions/src/readings/collections';
import {generateReportJob} from 'functions/src/reports/generateReport';
import {createMonitoredSite, SITE_ID} from '__tests__/support/monitoredSite';
import {generateReport, TARIFFS} from '__tests__/support/reports';
import {listReadings} from '__tests__/support/rollups';
import {createTestVisit} from '__tests__/support/visits';

const MARKUP = '<b>x</b>)Tj(&amp;';
const JUNE_PERIOD = {periodStart: '2026-06-01', periodEnd: '2026-06-16'};
const DAYLIGHT = {start: '2026-05-10T07:00Z', end: '2026-05-10T17:00Z'};
/** The start of image, the frame header of 1 × 1 grey pixels, and the end of image. */
const JPEG_BYTES = Buffer.from('ffd8ffc0000b080001000101011100ffd9', 'hex');

function editNotebook(site, section, body, baseBody = '') {
  const noteId = FREE_SECTIONS.includes(section) ? randomUUID() : null;
  return site.run('editNotebook', {
    assetId: 'roof',
    section,
    noteId,
    body,
    baseBody,
    editedAt: site.clock.now(),
  });
}

async function createRoofVisit(site, overrides = {}) {
  const siteDocument = (
    await getSiteCollection(site.context.firestore, site.orgId).doc(SITE_ID).get()
  ).data();
  return createTestVisit(site.context, siteDocument, site.engineer, {
    assetIds: ['roof'],
    assetNames: ['roof'],
    ...overrides,
  });
}

async function addPhoto({context: {firestore, mediaStore}, orgId}, visit, id, {assetId, bytes}) {
  const storageKey = `logbook/${orgId}/${visit.id}/${id}`;
  await mediaStore.put(storageKey, {contentType: 'image/jpeg', bytes});
  await getLogEntryCollection(firestore, orgId, visit.id)
    .doc(id)
    .set({id, assetId, text: `Caption ${id}`, createdAt: visit.checkInAt});
  await getMediaCollection(firestore, orgId, visit.id)
    .doc(`${id}_0`)
    .set({logEntryId: id, index: 0, kind: 'photo', storageKey, sizeBytes: bytes.length, uploaded: true});
}

const generateServiceRecord = site => generateReport(site, {assetId: 'roof'}, 'createServiceRecord');

it('prints markup in every name as text, and nothing from a notebook', async () => {
  const site = await createMonitoredSite({roof: {name: `Roof ${MARKUP}`}}, {site: {name: `Site ${MARKUP}`}});
  await getMemberCollection(site.context.firestore, site.orgId)
    .doc(site.engineer.userId)
    .update({displayName: `Sam ${MARKUP}`});
  await createRoofVisit(site, {workDone: `Work ${MARKUP}`});
  for (const section of NOTE_SECTIONS) {
    await editNotebook(site, section, `MARKER-${section}`);
  }
  const siteReport = await generateReport(site, JUNE_PERIOD);
  const portfolioReport = await generateReport(site, {...JUNE_PERIOD, siteId: null});
  const serviceRecord = await generateServiceRecord(site);

  ['Site', 'Roof', 'Sam', 'Work'].forEach(name => expect(siteReport.text).toContain(`${name} ${MARKUP}`));
  expect(portfolioReport.text).toContain(`Site ${MARKUP}`);
  expect(siteReport.text + portfolioReport.text).not.toContain('MARKER');
  expect(new Set(serviceRecord.text.match(/MARKER-\w+/g))).toEqual(
    new Set(['MARKER-serial', 'MARKER-firmware']),
  );
});

it('embeds Noto Sans for Greek and Cyrillic names beside Poppins', async () => {
  const site = await createMonitoredSite({roof: {name: 'Инвертор 1'}}, {site: {name: 'Πάρκο Żółć'}});
  const {text, bytes} = await generateReport(site);
  expect(text).toMatch(/Πάρκο Żółć.*Инвертор 1/);
  expect(bytes.toString('latin1')).toMatch(/Poppins-Regular[^]*NotoSans|NotoSans[^]*Poppins-Regular/);
});

it.each([
  ['Arabic', 'محطة'],
  ['Hebrew', 'תחנה'],
  ['Thai', 'โรงเรียน'],
])('embeds Noto Sans %s for a name in that script', async (script, name) => {
  const {bytes} = await generateReport(await createMonitoredSite({roof: {}}, {site: {name}}));
  expect(bytes.toString('latin1')).toContain(`NotoSans${script}-SemiBold`);
});

it('gives a meter’s opening and closing readings, and prices the import', async () => {
  const site = await createMonitoredSite(
    {grid: {type: 'meter', meterRole: 'grid', capacityKw: 50}},
    {site: {currency: 'GBP', tariffs: TARIFFS}},
  );
  const month = {start: '2026-04-30T23:00Z', end: '2026-05-31T23:00Z', stepMin: 60};
  await site.ingest(listReadings('grid', 'import_energy_kwh', month, index => 12_000 + index));
  const {text} = await generateReport(site);
  expect(text).toContain('12,000.0 start of 1 May 12,744.0 end of 31 May 744.0 744.0');
  expect(text).toContain('744 kWh came from the grid, at a cost of £223.20.');
});

it('counts a generator that is silent while its peers produce as unavailable', async () => {
  const site = await createMonitoredSite({east: {}, west: {}, roof: {}});
  await site.ingest([
    ...['east', 'west'].flatMap(sourceId => listReadings(sourceId, 'power_kw', DAYLIGHT, 4)),
    ...listReadings('roof', 'power_kw', {...DAYLIGHT, end: '2026-05-10T12:00Z'}, 4),
  ]);
  expect((await generateReport(site)).text).toContain('Availability 83.3%');
});

it('lists firmware changes, and only verified visits with the asset’s photos, in a service record', async () => {
  const site = await createMonitoredSite({roof: {firmware: '1.2'}});
  await editNotebook(site, 'firmware', '1.3', '1.2');
  const visit = await createRoofVisit(site, {workDone: 'Replaced the fuse'});
  await createRoofVisit(site, {
    workDone: 'Unproven work',
    checkInMethod: 'none',
    scannedQrCode: null,
    isTracked: false,
  });
  await addPhoto(site, visit, 'fuse', {assetId: 'roof', bytes: JPEG_BYTES});
  await addPhoto(site, visit, 'damaged', {assetId: 'roof', bytes: JPEG_BYTES.subarray(0, 3)});
  await addPhoto(site, visit, 'foreign', {assetId: 'other', bytes: JPEG_BYTES});
  const {text, bytes} = await generateServiceRecord(site);
  expect(text).toMatch(/Firmware 1\.2 1\.3.*Replaced the fuse.*Caption fuse/);
  expect(text).not.toMatch(/Unproven work|Caption foreign/);
  expect(bytes.includes(JPEG_BYTES)).toBe(true);
});

it('reads at most 20 reading documents of an asset for a year, however long its history', async () => {
  const site = await createMonitoredSite({roof: {}});
  const owner = {...site.address, assetId: 'roof'};
  await site.runDueTasks();
  for (let year = 2000; year <= 2026; year++) {
    const rows = [{ts: Date.UTC(year, 4, 1), totals: {forwardKwh: 10}}];
    const document = replaceRows(createRollupDocument(owner, `${year}`), YEAR_LAYOUT, rows);
    await getReadingYearCollection(site.context.firestore, owner).doc(document.id).set(document);
  }
  const {reportId} = await site.run('createReport', {
    siteId: SITE_ID,
    periodStart: '2025-06-01',
    periodEnd: '2026-05-31',
  });
  const getSpy = jest.spyOn(Query.prototype, 'get');
  await generateReportJob.run(site.context, {orgId: site.orgId, reportId});
  const snapshots = await Promise.all(getSpy.mock.results.map(({value}) => value));
  getSpy.mockRestore();
  expect(
    snapshots.flatMap(({docs}) => docs).filter(({ref}) => ref.path.includes('/roof/reading')),
  ).toHaveLength(20);
});
