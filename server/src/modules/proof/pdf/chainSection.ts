import {formatDateTime} from '../../../lib/dates.ts';
import {maskPhone} from '../../../lib/phone.ts';
import {buildCustodyChain, type CustodyNode} from '../../parcels/custody.ts';
import {isOpen} from '../../parcels/parcelRules.ts';
import {parcelTexts} from '../../parcels/parcelTexts.ts';
import type {Proof} from '../proof.ts';
import {COLORS, PAGE, type Canvas, type TextBlock} from './canvas.ts';
import {drawStateMark} from './graphics.ts';

const MARK_SIZE = 28;
const LINK_INSET = MARK_SIZE / 2 + 5;

function describeState({texts, language, parcel}: Proof, {role, state}: CustodyNode): string {
  if (state === 'confirmed') return role === 'seller' ? texts.registered : texts.pinConfirmed;
  const {waiting, notReached} = parcelTexts[language].chain;
  return isOpen(parcel) ? waiting : notReached;
}

function describeNode(proof: Proof, node: CustodyNode): TextBlock[] {
  const {language, seller} = proof;
  const at = node.at ? new Date(node.at) : null;
  const captions = [
    node.role === 'seller' ? maskPhone(seller.phone) : node.phoneMasked,
    describeState(proof, node),
    at && formatDateTime(at, language),
  ];
  return [
    {text: parcelTexts[language].chain[node.role], style: 'strong'},
    ...captions.filter(text => text !== null).map(text => ({text, style: 'caption' as const})),
  ];
}

function drawLink({document}: Canvas, node: CustodyNode, startX: number, endX: number, y: number) {
  document.save().moveTo(startX, y).lineTo(endX, y);
  if (node.state === 'confirmed') document.lineWidth(2.5).stroke(COLORS.ink);
  else document.lineWidth(1.25).dash(4, {space: 4}).stroke(COLORS.secondary);
  document.restore();
}

/** Returns the y coordinate below the section. */
export function drawCustodyChain(canvas: Canvas, proof: Proof, top: number): number {
  const markY = canvas.drawSectionTitle(parcelTexts[proof.language].chain.title, top) + 16;
  const nodes = buildCustodyChain(proof.parcel, proof.events);
  const width = PAGE.width / nodes.length;

  const bottoms = nodes.map((node, index) => {
    const x = PAGE.left + index * width;
    const centerX = x + width / 2;
    if (index > 0) {
      const startX = centerX - width + LINK_INSET;
      drawLink(canvas, node, startX, centerX - LINK_INSET, markY + MARK_SIZE / 2);
    }
    drawStateMark(canvas, node.state, {x: centerX - MARK_SIZE / 2, y: markY, size: MARK_SIZE});
    const y = markY + MARK_SIZE + 7;
    return canvas.drawText(describeNode(proof, node), {x, y, width, align: 'center'});
  });
  return Math.max(...bottoms);
}
