import {splitByFont, type FontRun} from './fonts';
import type {TextStyle} from './style';

/** The height of a capital of Poppins, as a multiple of the font size. */
export const CAP_HEIGHT_RATIO = 0.7;
const ELLIPSIS = '…';

export type Pdf = PDFKit.PDFDocument;
export type Alignment = 'left' | 'center' | 'right';

export interface TextBox {
  x: number;
  y: number;
  width: number;
  align?: Alignment;
  /** Text beyond these lines ends in an ellipsis. */
  maxLineCount?: number;
}

function measureRun(pdf: Pdf, {text, fontPath}: FontRun, {size}: TextStyle): number {
  return pdf.font(fontPath).fontSize(size).widthOfString(text);
}

export function measureWidth(pdf: Pdf, text: string, style: TextStyle): number {
  return splitByFont(text, style.weight).reduce((width, run) => width + measureRun(pdf, run, style), 0);
}

/** Returns the longest start of `text` that fits, and at least one character. */
function takeFitting(text: string, isFitting: (start: string) => boolean): string {
  if (isFitting(text)) {
    return text;
  }
  let start = '';
  for (const character of text) {
    if (start !== '' && !isFitting(start + character)) {
      break;
    }
    start += character;
  }
  return start;
}

/** pdfkit wraps text in one font only, and a name can need two. */
function wrapText(
  pdf: Pdf,
  text: string,
  style: TextStyle,
  {width, maxLineCount = Infinity}: Omit<TextBox, 'x' | 'y'>,
): string[] {
  const isFitting = (line: string): boolean => measureWidth(pdf, line, style) <= width;
  const lines: string[] = [];
  for (const paragraph of text.normalize().split(/\n+/)) {
    let line = '';
    for (let word of paragraph.split(/[ \p{Cc}]+/u)) {
      if (lines.length > maxLineCount) {
        break;
      }
      if (line !== '' && isFitting(`${line} ${word}`)) {
        line += ` ${word}`;
        continue;
      }
      lines.push(...(line === '' ? [] : [line]));
      line = takeFitting(word, isFitting);
      while (line !== word) {
        lines.push(line);
        word = word.slice(line.length);
        line = takeFitting(word, isFitting);
      }
    }
    lines.push(line);
  }
  if (lines.length <= maxLineCount) {
    return lines;
  }
  const lastLine = lines.slice(maxLineCount - 1, maxLineCount + 1).join(' ');
  const cutLine = takeFitting(lastLine, start => isFitting(start + ELLIPSIS));
  return [...lines.slice(0, maxLineCount - 1), cutLine.trimEnd() + ELLIPSIS];
}

export function measureHeight(
  pdf: Pdf,
  text: string,
  style: TextStyle,
  box: Omit<TextBox, 'x' | 'y'>,
): number {
  return wrapText(pdf, text, style, box).length * style.size * style.lineHeight;
}

/** Draws `text` from the top of `box`, and returns its height. It never starts a page. */
export function drawText(pdf: Pdf, text: string, style: TextStyle, box: TextBox): number {
  const lineHeight = style.size * style.lineHeight;
  const lines = wrapText(pdf, text, style, box);
  const alignmentRatio = {left: 0, center: 0.5, right: 1}[box.align ?? 'left'];
  lines.forEach((line, index) => {
    const baseline = box.y + index * lineHeight + (lineHeight + style.size * CAP_HEIGHT_RATIO) / 2;
    let x = box.x + (box.width - measureWidth(pdf, line, style)) * alignmentRatio;
    for (const run of splitByFont(line, style.weight)) {
      const runWidth = measureRun(pdf, run, style);
      pdf.fillColor(style.color).text(run.text, x, baseline, {lineBreak: false, baseline: 'alphabetic'});
      x += runWidth;
    }
  });
  return lines.length * lineHeight;
}

/** Returns `style`, smaller if `text` would otherwise be wider than `width`. */
export function shrinkToFit(pdf: Pdf, text: string, style: TextStyle, width: number): TextStyle {
  return {
    ...style,
    size: Math.min(style.size, Math.floor((style.size * width) / measureWidth(pdf, text, style))),
  };
}
