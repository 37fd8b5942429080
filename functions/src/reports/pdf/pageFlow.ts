import {COLORS, CONTENT_RIGHT, CONTENT_WIDTH, PAGE, TEXT, type TextStyle} from './style';
import {drawText, measureHeight, type Pdf} from './text';

const SECTION_GAP = 26;
/** A heading is followed on its page by at least this much of its section. */
const DEFAULT_FIRST_BLOCK_HEIGHT = 90;

export function drawRule(pdf: Pdf, y: number, color = COLORS.rule): void {
  pdf.moveTo(PAGE.margin, y).lineTo(CONTENT_RIGHT, y).lineWidth(0.5).stroke(color);
}

/** The position at which the next block of a document goes. */
export class PageFlow {
  y = PAGE.contentTop;

  constructor(readonly pdf: Pdf) {}

  addPage(): void {
    this.pdf.addPage();
    this.y = PAGE.contentTop;
  }

  hasSpace(height: number): boolean {
    return this.y + height <= PAGE.contentBottom;
  }

  ensureSpace(height: number): void {
    if (!this.hasSpace(height)) {
      this.addPage();
    }
  }

  /** Returns the top of a block of `height`, on a new page if need be, and moves below it. */
  reserveBlock(height: number): number {
    this.ensureSpace(height);
    this.y += height;
    return this.y - height;
  }

  addParagraph(text: string, style: TextStyle = TEXT.body, gapAfter = 6, maxLineCount = Infinity): void {
    const box = {width: CONTENT_WIDTH, maxLineCount};
    const y = this.reserveBlock(measureHeight(this.pdf, text, style, box));
    drawText(this.pdf, text, style, {...box, x: PAGE.margin, y});
    this.y += gapAfter;
  }

  addSection(title: string, introduction: string, firstBlockHeight = DEFAULT_FIRST_BLOCK_HEIGHT): void {
    const introductionHeight = measureHeight(this.pdf, introduction, TEXT.body, {width: CONTENT_WIDTH});
    this.y += this.y > PAGE.contentTop ? SECTION_GAP : 0;
    this.ensureSpace(TEXT.heading.size * TEXT.heading.lineHeight + introductionHeight + firstBlockHeight);
    this.pdf.outline.addItem(title);
    this.addParagraph(title, TEXT.heading, 1);
    this.addParagraph(introduction, TEXT.body, 10);
  }

  addSubheading(title: string): void {
    this.y += 12;
    this.ensureSpace(DEFAULT_FIRST_BLOCK_HEIGHT);
    this.addParagraph(title, TEXT.subheading, 4);
  }

  addFootnote(text: string): void {
    this.y += 5;
    this.addParagraph(text, TEXT.caption, 0);
  }
}
