import {formatDayAndMonth} from '../../lib/dates.ts';
import type {Language} from '../../lib/language.ts';
import type {CustodyNode} from '../../modules/parcels/custody.ts';
import {parcelTexts} from '../../modules/parcels/parcelTexts.ts';
import type {Tone} from './appearance.ts';
import {Icon} from './Icon.tsx';
import {IconBox} from './tinted.tsx';

const MAX_HORIZONTAL_NODE_COUNT = 3;
const ROLE_ICONS = {seller: 'storefront', carrier: 'bus', buyer: 'person'} as const;
const NODE_TONES = {confirmed: 'accent', pending: 'neutral', broken: 'danger'} as const;
const LINK_TONES = {confirmed: 'success', pending: 'neutral', broken: 'danger'} as const;
const LINK_ICONS = {confirmed: 'shield-checkmark', pending: null, broken: 'close'} as const;

export interface ChainNode extends Omit<CustodyNode, 'phoneMasked'> {
  /** Replaces the date or state below the node's name. */
  caption?: string;
}

interface Props {
  nodes: ChainNode[];
  language: Language;
  isDamaged?: boolean;
}

export function CustodyChain({nodes, language, isDamaged}: Props) {
  const text = parcelTexts[language].chain;
  const isVertical = nodes.length > MAX_HORIZONTAL_NODE_COUNT;
  const isBroken = nodes.some(({state}) => state === 'broken');

  function getCaption({at, state}: ChainNode): string {
    if (at) return formatDayAndMonth(new Date(at), language);
    return state === 'pending' && !isBroken ? text.waiting : text.notReached;
  }

  return (
    <ol className={isVertical ? 'chain vertical' : 'chain'} aria-label={text.title}>
      {nodes.map((node, index) => {
        const {role, state} = node;
        const tone: Tone = role === 'buyer' && isDamaged ? 'warning' : NODE_TONES[state];
        const linkIcon = LINK_ICONS[state];
        return (
          <li key={index}>
            {index > 0 && (
              <span className={`link ${LINK_TONES[state]}`} role="img" aria-label={text[state]}>
                {linkIcon && <Icon name={linkIcon} />}
              </span>
            )}
            <IconBox icon={ROLE_ICONS[role]} tone={tone} />
            <div>
              <b>{role === 'carrier' && isVertical ? `${text[role]} ${index}` : text[role]}</b>
              <small>{node.caption ?? getCaption(node)}</small>
            </div>
          </li>
        );
      })}
    </ol>
  );
}
