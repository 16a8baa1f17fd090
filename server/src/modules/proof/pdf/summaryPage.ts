import {formatAmount} from '../../../lib/amount.ts';
import {formatDate} from '../../../lib/dates.ts';
import {maskPhone} from '../../../lib/phone.ts';
import {getLocalMidnight} from '../../../lib/time.ts';
import {getCustodyState} from '../../parcels/custody.ts';
import {getDisplayStatus} from '../../parcels/displayTypes.ts';
import {hasOpenDispute} from '../../parcels/parcelRules.ts';
import {parcelTexts} from '../../parcels/parcelTexts.ts';
import type {Proof} from '../proof.ts';
import {PAGE, type Canvas, type TextBlock} from './canvas.ts';
import {drawCustodyChain} from './chainSection.ts';
import {drawQrCode} from './graphics.ts';

const SECTION_GAP = 18;
const QR_SIZE = 92;
const QR_COLUMN_WIDTH = 112;
const LABEL_WIDTH = 104;
const ROW_PADDING = 4;

function describeDispute({events, texts}: Proof): string | undefined {
  if (hasOpenDispute(events)) return texts.disputeOpen;
  const outcome = events.findLast(({type}) => type === 'dispute_closed')?.data.outcome;
  return outcome && texts.formatDisputeOutcome(texts.outcomes[outcome]);
}

function drawHeadline(canvas: Canvas, proof: Proof): number {
  const {parcel, texts, language} = proof;
  const blocks: TextBlock[] = [
    {text: parcel.code, style: 'code'},
    {text: parcelTexts[language].statuses[getDisplayStatus(parcel)], style: 'heading'},
    {text: texts.holder[getCustodyState(parcel)], style: 'body', marginTop: 4},
  ];
  const dispute = describeDispute(proof);
  if (dispute) blocks.push({text: dispute, style: 'strong', marginTop: 2});
  const width = PAGE.width - QR_COLUMN_WIDTH - 16;
  const textBottom = canvas.drawText(blocks, {y: PAGE.top - 4, width});

  const x = PAGE.right - QR_COLUMN_WIDTH;
  const qrX = x + (QR_COLUMN_WIDTH - QR_SIZE) / 2;
  drawQrCode(canvas, proof.publicUrl, {x: qrX, y: PAGE.top, size: QR_SIZE});
  const qrBottom = canvas.drawText([{text: texts.scanToCheck, style: 'caption'}], {
    x,
    y: PAGE.top + QR_SIZE + 10,
    align: 'center',
  });
  return Math.max(textBottom, qrBottom);
}

function joinPresent(parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function listDetails({parcel, seller, texts, language}: Proof): [string, string | null][] {
  const labels = texts.details;
  const badge = seller.verification === 'verified' && parcelTexts[language].badges.verified;
  const carrier = parcel.carrierPhone && maskPhone(parcel.carrierPhone);
  return [
    [labels.contents, parcel.description],
    [labels.value, formatAmount(parcel.declaredValueTzs)],
    [labels.seller, joinPresent([seller.displayName, `@${seller.handle}`, seller.city, badge])],
    [labels.buyer, joinPresent([parcel.buyerName, maskPhone(parcel.buyerPhone)])],
    [labels.carrier, parcel.mode === 'self' ? labels.selfCarry : carrier],
    [labels.waybill, parcel.waybillNumber],
    [labels.destination, parcel.destinationCity],
    [labels.office, parcel.office],
    [labels.eta, parcel.etaDate && formatDate(getLocalMidnight(parcel.etaDate), language)],
  ];
}

function drawDetails(canvas: Canvas, proof: Proof, top: number): number {
  let y = canvas.drawSectionTitle(proof.texts.details.title, top);
  for (const [label, value] of listDetails(proof)) {
    if (!value) continue;
    canvas.drawText([{text: label, style: 'caption'}], {y: y + ROW_PADDING + 2});
    y = canvas.drawText([{text: value, style: 'body'}], {
      x: PAGE.left + LABEL_WIDTH,
      y: y + ROW_PADDING + 1,
    });
    y += ROW_PADDING - 1;
    canvas.drawRule(y);
  }
  return y;
}

/** Fills page one, and returns the y coordinate on page two at which the next section starts. */
export function drawSummaryPage(canvas: Canvas, proof: Proof): number {
  let y = drawHeadline(canvas, proof);
  y = drawCustodyChain(canvas, proof, y + SECTION_GAP / 2);
  y = drawDetails(canvas, proof, y + SECTION_GAP) + SECTION_GAP;

  const guide: TextBlock[] = [
    {text: proof.texts.guideTitle, style: 'strong'},
    ...proof.texts.guide.map(text => ({text, style: 'caption' as const, marginTop: 4})),
  ];
  if (y + canvas.measureHeight(guide, PAGE.width) > PAGE.bottom) {
    return canvas.drawText(guide, {y: canvas.addPage()}) + SECTION_GAP;
  }
  canvas.drawText(guide, {y});
  return canvas.addPage();
}
