import {formatDateTime} from '../../../lib/dates.ts';
import {getEventTitle} from '../describeEvent.ts';
import type {Proof} from '../proof.ts';
import type {ProofPhoto} from '../proofPhotos.ts';
import {COLORS, PAGE, type Canvas, type TextBlock} from './canvas.ts';

const COLUMN_COUNT = 2;
const COLUMN_GAP = 19;
const CELL_WIDTH = (PAGE.width - COLUMN_GAP) / COLUMN_COUNT;
const IMAGE_HEIGHT = 230;
const ROW_HEIGHT = 310;
const HEADING_HEIGHT = 40;
const SECTION_GAP = 22;

function describePhoto(proof: Proof, photo: ProofPhoto): TextBlock[] {
  const {texts, language} = proof;
  const name = texts.facts.formatPhotos([photo.position]);
  const uploaded = texts.photos.formatUploaded(formatDateTime(photo.createdAt, language));
  return [
    {text: `${name} · ${getEventTitle(proof, photo.event)}`, style: 'strong'},
    {text: `${texts.photos[photo.source]} · ${uploaded}`, style: 'caption'},
    {text: `SHA-256 ${photo.sha256.slice(0, 32)}`, style: 'caption'},
    {text: photo.sha256.slice(32), style: 'caption'},
  ];
}

function drawPhoto(canvas: Canvas, proof: Proof, photo: ProofPhoto, x: number, y: number): void {
  const {document} = canvas;
  if (photo.jpeg) {
    document.image(photo.jpeg, x, y, {
      fit: [CELL_WIDTH, IMAGE_HEIGHT],
      align: 'center',
      valign: 'center',
    });
  } else {
    canvas.drawText([{text: proof.texts.photos.missing, style: 'caption'}], {
      x,
      y: y + IMAGE_HEIGHT / 2,
      width: CELL_WIDTH,
      align: 'center',
    });
  }
  document.rect(x, y, CELL_WIDTH, IMAGE_HEIGHT).lineWidth(0.75).stroke(COLORS.rule);
  canvas.drawText(describePhoto(proof, photo), {x, y: y + IMAGE_HEIGHT + 6, width: CELL_WIDTH});
}

/** Continues at `top` when a row of photos fits below it. */
export function drawPhotos(canvas: Canvas, proof: Proof, top: number): void {
  const {photos, texts} = proof;

  function drawHeading(y: number): number {
    const ruleY = canvas.drawSectionTitle(texts.photos.title, y);
    canvas.drawText([{text: texts.photos.hashNote, style: 'caption'}], {y: ruleY + 4});
    return y + HEADING_HEIGHT;
  }

  const hasSpace = top + SECTION_GAP + HEADING_HEIGHT + ROW_HEIGHT <= PAGE.bottom;
  let y = drawHeading(hasSpace ? top + SECTION_GAP : canvas.addPage());
  for (let index = 0; index < photos.length; index += COLUMN_COUNT) {
    if (y + ROW_HEIGHT > PAGE.bottom) y = drawHeading(canvas.addPage());
    for (const [column, photo] of photos.slice(index, index + COLUMN_COUNT).entries()) {
      drawPhoto(canvas, proof, photo, PAGE.left + column * (CELL_WIDTH + COLUMN_GAP), y);
    }
    y += ROW_HEIGHT;
  }
}
