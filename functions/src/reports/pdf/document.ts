import {buffer} from 'node:stream/consumers';

import {formatDate} from 'domain/format/dates';
import {LOGO_PATHS} from 'domain/theme/logo';
import type {EpochMs, UtcOffsets} from 'domain/time';

import {DEFAULT_FONT_PATH} from './fonts';
import {drawRule, PageFlow} from './pageFlow';
import {COLORS, CONTENT_RIGHT, CONTENT_WIDTH, PAGE, TEXT} from './style';
import {drawText, measureHeight, type Pdf} from './text';

const LOGO_SIZE = 22;
const LOGO_VIEW_SIZE = 64;
const LONG_TITLE_SIZE = 18;

export interface DocumentHeading {
  kindLabel: string;
  organisationName: string;
  title: string;
  period: string;
  /** One line of facts under the period. */
  details: string;
  createdAt: EpochMs;
  utcOffsets: UtcOffsets;
}

export interface RenderedPdf {
  bytes: Buffer;
  pageCount: number;
}

function drawLogo(pdf: Pdf, x: number, y: number): void {
  pdf
    .save()
    .translate(x, y)
    .scale(LOGO_SIZE / LOGO_VIEW_SIZE);
  pdf.roundedRect(0, 0, LOGO_VIEW_SIZE, LOGO_VIEW_SIZE, 18).fill(COLORS.logo);
  pdf.path(LOGO_PATHS.bolt).fill(COLORS.primary);
  pdf.path(LOGO_PATHS.furrows).lineWidth(3).lineCap('round').stroke(COLORS.primary);
  pdf.restore();
}

function drawCover(
  flow: PageFlow,
  {kindLabel, organisationName, title, period, details}: DocumentHeading,
): void {
  const {pdf} = flow;
  const box = {x: PAGE.margin, width: CONTENT_WIDTH, maxLineCount: 2};
  const isOneLine = measureHeight(pdf, title, TEXT.title, box) < 2 * TEXT.title.size;
  const titleStyle = isOneLine ? TEXT.title : {...TEXT.title, size: LONG_TITLE_SIZE};
  const titleTop = 82;
  const titleBottom = titleTop + measureHeight(pdf, title, titleStyle, box);
  const bottom = titleBottom + 60;
  const gradient = pdf
    .linearGradient(0, 0, PAGE.width, bottom)
    .stop(0, COLORS.accentText)
    .stop(1, COLORS.accentDark);
  pdf.rect(0, 0, PAGE.width, bottom).fill(gradient);
  drawLogo(pdf, PAGE.margin, 34);

  const emphasisStyle = {...TEXT.lead, weight: 'medium', color: COLORS.white} as const;
  const muted = {...TEXT.body, color: COLORS.onAccentMuted};
  drawText(pdf, organisationName, emphasisStyle, {
    x: PAGE.margin + LOGO_SIZE + 8,
    y: 37.5,
    width: 350,
    maxLineCount: 1,
  });
  drawText(
    pdf,
    kindLabel,
    {...emphasisStyle, color: COLORS.onAccentMuted},
    {...box, y: 37.5, align: 'right'},
  );
  drawText(pdf, title, titleStyle, {...box, y: titleTop});
  drawText(pdf, period, {...emphasisStyle, size: 13}, {...box, y: titleBottom + 2});
  drawText(pdf, details, muted, {...box, y: titleBottom + 24, maxLineCount: 1});
  flow.y = bottom + 22;
}

function drawMargins(pdf: Pdf, heading: DocumentHeading, pageIndex: number, pageCount: number): void {
  const wideBox = {x: PAGE.margin, width: CONTENT_WIDTH - 190, maxLineCount: 1};
  const endBox = {x: CONTENT_RIGHT - 185, width: 185, align: 'right', maxLineCount: 1} as const;
  pdf.switchToPage(pageIndex);
  if (pageIndex > 0) {
    drawText(pdf, heading.title, {...TEXT.label, color: COLORS.accentText}, {...wideBox, y: 34});
    drawText(pdf, heading.period, TEXT.label, {...endBox, y: 34});
    drawRule(pdf, 52);
  }
  const origin = `${heading.kindLabel} · made with Fieldwatt on ${formatDate(heading.utcOffsets, heading.createdAt)}`;
  drawText(pdf, origin, TEXT.caption, {...wideBox, y: 802});
  drawText(pdf, `Page ${pageIndex + 1} of ${pageCount}`, TEXT.caption, {...endBox, y: 802});
}

/** Returns an A4 document with the cover band, the blocks that `drawContent` adds, and page margins. */
export async function renderDocument(
  heading: DocumentHeading,
  drawContent: (flow: PageFlow) => void,
): Promise<RenderedPdf> {
  const {default: PdfDocument} = await import('pdfkit');
  const pdf = new PdfDocument({
    size: 'A4',
    margin: 0,
    font: DEFAULT_FONT_PATH,
    bufferPages: true,
    lang: 'en',
    displayTitle: true,
    info: {
      Title: `${heading.kindLabel}: ${heading.title}, ${heading.period}`,
      Author: heading.organisationName,
      Creator: 'Fieldwatt',
      CreationDate: new Date(heading.createdAt),
    },
  });
  const flow = new PageFlow(pdf);
  drawCover(flow, heading);
  drawContent(flow);
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    drawMargins(pdf, heading, pageIndex, pageCount);
  }
  pdf.end();
  return {bytes: await buffer(pdf), pageCount};
}
