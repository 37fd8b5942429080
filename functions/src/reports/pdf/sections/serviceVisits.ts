import {formatDateTime} from 'domain/format/dates';
import {formatCount} from 'domain/format/numbers';
import {groupBy} from 'domain/groupBy';
import type {EpochMs} from 'domain/time';
import type {Visit} from 'domain/visits/types';
import {getVisitUtcOffsets} from 'domain/visits/visit';

import {drawRule, type PageFlow} from '../pageFlow';
import {COLORS, CONTENT_WIDTH, PAGE, TEXT} from '../style';
import {drawText, type Pdf} from '../text';
import {describeProof, describeTimeOnSite, NO_SUMMARY_TEXT} from './visits';

const PHOTO_COLUMN_COUNT = 3;
const PHOTO_GAP = 8;
const PHOTO_WIDTH = (CONTENT_WIDTH + PHOTO_GAP) / PHOTO_COLUMN_COUNT - PHOTO_GAP;
const PHOTO_HEIGHT = (PHOTO_WIDTH * 3) / 4;
const CAPTION_HEIGHT = 40;
const MAX_CAPTION_LINE_COUNT = 6;
const MAX_WORK_LINE_COUNT = 50;

export interface VisitPhoto {
  imageBytes: Buffer;
  /** The time and text of its logbook entry. */
  loggedAt: EpochMs;
  caption: string;
}

export interface ServiceVisit {
  visit: Visit;
  photos: VisitPhoto[];
  /** Videos, other image formats, and photos past the size limit of the record. */
  omittedFileCount: number;
}

/** A damaged upload must not keep the whole record from being made. */
function drawPhoto(pdf: Pdf, imageBytes: Buffer, x: number, y: number): void {
  pdf.rect(x, y, PHOTO_WIDTH, PHOTO_HEIGHT).fill(COLORS.panel);
  try {
    pdf.image(imageBytes, x, y, {fit: [PHOTO_WIDTH, PHOTO_HEIGHT], align: 'center', valign: 'center'});
  } catch {
    drawText(pdf, 'This photo can’t be shown.', TEXT.caption, {
      x,
      y: y + PHOTO_HEIGHT / 2 - 5,
      width: PHOTO_WIDTH,
      align: 'center',
    });
  }
}

function addPhotos(flow: PageFlow, photos: readonly VisitPhoto[]): void {
  for (let start = 0; start < photos.length; start += PHOTO_COLUMN_COUNT) {
    const y = flow.reserveBlock(PHOTO_HEIGHT + PHOTO_GAP);
    photos
      .slice(start, start + PHOTO_COLUMN_COUNT)
      .forEach(({imageBytes}, index) =>
        drawPhoto(flow.pdf, imageBytes, PAGE.margin + index * (PHOTO_WIDTH + PHOTO_GAP), y),
      );
  }
}

function addVisit(flow: PageFlow, {visit, photos, omittedFileCount}: ServiceVisit): void {
  const utcOffsets = getVisitUtcOffsets(visit);
  flow.ensureSpace(70 + (photos.length > 0 ? PHOTO_HEIGHT + CAPTION_HEIGHT : 0));
  drawRule(flow.pdf, flow.y);
  flow.y += 10;
  flow.addParagraph(`${formatDateTime(utcOffsets, visit.checkInAt)} · ${visit.userName}`, TEXT.subheading, 0);
  flow.addParagraph(
    `Verified by ${describeProof(visit)} · ${describeTimeOnSite(visit)}`,
    {...TEXT.caption, color: COLORS.accentText},
    4,
  );
  flow.addParagraph(
    visit.workDone || NO_SUMMARY_TEXT,
    {...TEXT.body, color: COLORS.primary},
    8,
    MAX_WORK_LINE_COUNT,
  );
  for (const entryPhotos of groupBy(photos, ({loggedAt, caption}) => `${loggedAt} ${caption}`).values()) {
    const [{loggedAt, caption}] = entryPhotos;
    flow.ensureSpace(CAPTION_HEIGHT + PHOTO_HEIGHT);
    flow.addParagraph(
      [formatDateTime(utcOffsets, loggedAt), caption].filter(Boolean).join(' · '),
      TEXT.body,
      4,
      MAX_CAPTION_LINE_COUNT,
    );
    addPhotos(flow, entryPhotos);
  }
  if (omittedFileCount > 0) {
    flow.addParagraph(
      `${formatCount(omittedFileCount, 'further file')} can be seen in the visit’s logbook in the app.`,
      TEXT.caption,
      8,
    );
  }
}

export function addServiceVisits(
  flow: PageFlow,
  visits: readonly ServiceVisit[],
  unverifiedCount: number,
): void {
  const omission =
    unverifiedCount > 0
      ? ` Not listed: ${formatCount(unverifiedCount, 'visit')} without proof of attendance.`
      : '';
  if (visits.length === 0) {
    flow.addSection('Verified visits', `No verified visit has worked on this asset.${omission}`, 0);
    return;
  }
  const introduction = `At each check-in, the server confirmed the site’s QR code or the phone’s position.${omission}`;
  flow.addSection(
    'Verified visits',
    introduction,
    80 + (visits[0].photos.length > 0 ? PHOTO_HEIGHT + CAPTION_HEIGHT : 0),
  );
  visits.forEach(visit => addVisit(flow, visit));
}
