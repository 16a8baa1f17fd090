import {buffer} from 'node:stream/consumers';
import {formatDateTime} from '../../../lib/dates.ts';
import type {Proof} from '../proof.ts';
import {createCanvas, PAGE, type Canvas} from './canvas.ts';
import {drawLogo} from './graphics.ts';
import {drawHistory} from './historySection.ts';
import {drawPhotos} from './photoSection.ts';
import {drawSummaryPage} from './summaryPage.ts';

const HEADER_Y = 44;
const FOOTER_Y = 790;

/** Every page names the parcel and its page count, so that a missing or foreign page shows. */
function drawPageFrame(canvas: Canvas, proof: Proof, pageNumber: number, pageCount: number) {
  const {texts, parcel, now, language, publicUrl} = proof;
  drawLogo(canvas, {x: PAGE.left, y: HEADER_Y, size: 28});
  canvas.drawText([{text: 'Kabidhi', style: 'heading'}], {x: PAGE.left + 36, y: HEADER_Y + 4});
  canvas.drawText(
    [
      {text: `${texts.title} · ${parcel.code}`, style: 'section'},
      {text: texts.formatIssued(formatDateTime(now, language)), style: 'caption'},
    ],
    {y: HEADER_Y, align: 'right'},
  );
  canvas.drawRule(HEADER_Y + 40);

  canvas.drawRule(FOOTER_Y);
  const y = FOOTER_Y + 6;
  const urlBottom = canvas.drawText([{text: publicUrl, style: 'caption'}], {y});
  canvas.drawText([{text: texts.formatPageNumber(pageNumber, pageCount), style: 'caption'}], {
    y,
    align: 'right',
  });
  if (proof.hasOmission) {
    canvas.drawText([{text: texts.omissionNote, style: 'caption'}], {y: urlBottom});
  }
}

export function renderProof(proof: Proof): Promise<Buffer> {
  const {texts, parcel, language} = proof;
  const canvas = createCanvas({title: `${texts.title} ${parcel.code}`, language});
  const {document} = canvas;

  const historyTop = drawSummaryPage(canvas, proof);
  const historyBottom = drawHistory(canvas, proof, historyTop);
  drawPhotos(canvas, proof, historyBottom);

  const pageCount = document.bufferedPageRange().count;
  for (let index = 0; index < pageCount; index += 1) {
    document.switchToPage(index);
    drawPageFrame(canvas, proof, index + 1, pageCount);
  }
  document.end();
  return buffer(document);
}
