import type {ParcelEvent} from '../../../db/schema/parcels.ts';
import {formatDateTime} from '../../../lib/dates.ts';
import {isCarrierHandover} from '../../parcels/custody.ts';
import {getEventTitle, listEventFacts} from '../describeEvent.ts';
import type {Proof} from '../proof.ts';
import {PAGE, type Canvas, type TextBlock} from './canvas.ts';
import {drawStateMark} from './graphics.ts';

const TIME_X = PAGE.left + 26;
const MARK_X = TIME_X + 104;
const MARK_SIZE = 12;
const EVENT_X = MARK_X + 20;
const ROW_PADDING = 6;

function describeRow(proof: Proof, event: ParcelEvent): TextBlock[] {
  const blocks: TextBlock[] = [{text: getEventTitle(proof, event), style: 'strong'}];
  const facts = listEventFacts(proof, event);
  if (facts.length > 0) blocks.push({text: facts.join(' · '), style: 'caption'});
  if (event.data.note) blocks.push({text: `“${event.data.note}”`, style: 'body', marginTop: 2});
  return blocks;
}

function getMarkState(event: ParcelEvent) {
  if (isCarrierHandover(event) || event.type === 'collection_confirmed') return 'confirmed';
  return event.type === 'no_show' || event.type === 'cancel_confirmed' ? 'broken' : undefined;
}

/** Never splits an event across pages. Returns the y coordinate below the last. */
export function drawHistory(canvas: Canvas, proof: Proof, top: number): number {
  const {historyTitle} = proof.texts;
  let y = canvas.drawSectionTitle(historyTitle, top);
  proof.events.forEach((event, index) => {
    const blocks = describeRow(proof, event);
    const rowHeight = canvas.measureHeight(blocks, PAGE.right - EVENT_X) + 2 * ROW_PADDING - 2;
    if (y + rowHeight > PAGE.bottom) y = canvas.drawSectionTitle(historyTitle, canvas.addPage());

    const textY = y + ROW_PADDING;
    const time = formatDateTime(event.at, proof.language);
    canvas.drawText([{text: String(index + 1), style: 'caption'}], {y: textY + 1.5});
    canvas.drawText([{text: time, style: 'body'}], {x: TIME_X, y: textY});
    const markState = getMarkState(event);
    if (markState) drawStateMark(canvas, markState, {x: MARK_X, y: textY, size: MARK_SIZE});
    canvas.drawText(blocks, {x: EVENT_X, y: textY});
    y += rowHeight;
    canvas.drawRule(y);
  });
  return y;
}
