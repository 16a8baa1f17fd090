import PdfDocument from 'pdfkit';
import {fontPaths} from './fonts.ts';

/** A4, in points. Content flows from `top` to `bottom`, between the header and the footer. */
export const PAGE = {left: 48, right: 547, width: 499, top: 104, bottom: 776};

/** No meaning depends on colour, so that a black-and-white copy loses nothing. */
export const COLORS = {
  ink: '#0F172A',
  secondary: '#475569',
  rule: '#CBD5E1',
  brand: '#4F46E5',
  paper: '#FFFFFF',
};

const TEXT_STYLES = {
  code: {font: fontPaths.bold, size: 34, color: COLORS.ink},
  heading: {font: fontPaths.bold, size: 17, color: COLORS.ink},
  section: {font: fontPaths.bold, size: 12, color: COLORS.ink},
  strong: {font: fontPaths.bold, size: 10, color: COLORS.ink},
  body: {font: fontPaths.medium, size: 10, color: COLORS.ink},
  caption: {font: fontPaths.medium, size: 8.5, color: COLORS.secondary},
};

export interface TextBlock {
  text: string;
  style: keyof typeof TEXT_STYLES;
  marginTop?: number;
}

interface TextFrame {
  x?: number;
  y: number;
  width?: number;
  align?: 'left' | 'center' | 'right';
}

const LINE_GAP = 1.5;

export function createCanvas({title, language}: {title: string; language: string}) {
  // No margin, because the sections break pages themselves.
  const document = new PdfDocument({
    size: 'A4',
    margin: 0,
    bufferPages: true,
    font: fontPaths.medium,
    lang: language,
    displayTitle: true,
    info: {Title: title, Author: 'Kabidhi'},
  });

  function selectStyle(style: TextBlock['style']) {
    const {font, size, color} = TEXT_STYLES[style];
    return document.font(font).fontSize(size).fillColor(color);
  }

  /** Draws `blocks` one under another, and returns the y coordinate below the last. */
  function drawText(blocks: TextBlock[], frame: TextFrame): number {
    const {x = PAGE.left, width = PAGE.right - x, align} = frame;
    let {y} = frame;
    for (const {text, style, marginTop = 0} of blocks) {
      y = selectStyle(style).text(text, x, y + marginTop, {
        width,
        align,
        lineGap: LINE_GAP,
      }).y;
    }
    return y;
  }

  function measureHeight(blocks: TextBlock[], width: number): number {
    return blocks.reduce(
      (height, {text, style, marginTop = 0}) =>
        height + marginTop + selectStyle(style).heightOfString(text, {width, lineGap: LINE_GAP}),
      0,
    );
  }

  function drawRule(y: number, color = COLORS.rule): void {
    document.moveTo(PAGE.left, y).lineTo(PAGE.right, y).lineWidth(0.75).stroke(color);
  }

  /** Returns the y coordinate at which the section's content starts. */
  function drawSectionTitle(text: string, y: number): number {
    const ruleY = drawText([{text, style: 'section'}], {y}) + 4;
    drawRule(ruleY, COLORS.ink);
    return ruleY;
  }

  /** Returns the y coordinate of the new page's content. */
  function addPage(): number {
    document.addPage();
    return PAGE.top;
  }

  return {
    document,
    drawText,
    measureHeight,
    drawRule,
    drawSectionTitle,
    addPage,
  };
}

export type Canvas = ReturnType<typeof createCanvas>;
