import {buildMedia} from 'domain/logbook/media';
import {MINUTE_MS} from 'domain/time';
import type {Visit} from 'domain/visits/types';
import {getLogEntryCollection, getMediaCollection} from 'functions/src/logbook/collections';
import {getVisitCollection} from 'functions/src/visits/collections';

import type {DemoServices} from './services';
import {DEMO_ORGANISATION} from './testLogins';
import {drawThermalImage, type HotSpot} from './thermalImage';

interface DemoEntry {
  visitId: string;
  minutesAfterCheckIn: number;
  /** One of the visit's assets. */
  assetId: string;
  text: string;
  thermalImages?: HotSpot[];
}

const DEMO_ENTRIES: DemoEntry[] = [
  {
    visitId: 'ashcombe-inverters',
    minutesAfterCheckIn: 24,
    assetId: 'hall-inverter-a',
    text: 'Fan filter was half blocked with pollen. Cleaned it. Insulation resistance 48 MΩ.',
  },
  {
    visitId: 'ashcombe-inverters',
    minutesAfterCheckIn: 71,
    assetId: 'hall-inverter-b',
    text: 'Thermal scan shows a warm module on string 3, 14 °C above its neighbours. String 4 for comparison.',
    thermalImages: [
      {x: 0.55, y: 0.45, intensity: 0.8},
      {x: 0.3, y: 0.6, intensity: 0.12},
    ],
  },
  {
    visitId: 'ashcombe-heat-pump',
    minutesAfterCheckIn: 15,
    assetId: 'school-heat-pump',
    text: 'System pressure was down to 0.9 bar. No leak found at the unit or the buffer tank.',
  },
  {
    visitId: 'ashcombe-cleaning',
    minutesAfterCheckIn: 150,
    assetId: 'sports-roof',
    text: 'Even temperatures after the wash. The warm patch under the gull droppings has gone.',
    thermalImages: [{x: 0.6, y: 0.4, intensity: 0.1}],
  },
  {
    visitId: 'brent-moor-gearbox',
    minutesAfterCheckIn: 95,
    assetId: 'turbine-3-gearbox',
    text: 'Oil is clear and amber. Sample 0412 goes to the lab today.',
  },
];

export async function seedLogbooks({context: {firestore, mediaStore}}: DemoServices): Promise<void> {
  const orgId = DEMO_ORGANISATION.id;
  for (const {visitId, minutesAfterCheckIn, assetId, text, thermalImages = []} of DEMO_ENTRIES) {
    const visit = (await getVisitCollection(firestore, orgId).doc(visitId).get()).data() as Visit;
    const entry = {
      id: `${visitId}-${minutesAfterCheckIn}`,
      visitId,
      assetId,
      assetName: visit.assetNames[visit.assetIds.indexOf(assetId)],
      text,
      createdAt: visit.checkInAt + minutesAfterCheckIn * MINUTE_MS,
    };
    await getLogEntryCollection(firestore, orgId, visitId).doc(entry.id).set(entry);
    for (const [index, bytes] of thermalImages.map(drawThermalImage).entries()) {
      const media = buildMedia(orgId, entry, index, {
        kind: 'photo',
        sizeBytes: bytes.length,
        durationSec: null,
      });
      await mediaStore.put(media.storageKey, {contentType: 'image/png', bytes});
      await getMediaCollection(firestore, orgId, visitId)
        .doc(media.id)
        .set({...media, uploaded: true});
    }
  }
}
