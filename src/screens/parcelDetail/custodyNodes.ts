import type {CustodyNode} from '../../components';
import {i18n} from '../../i18n';
import type {CustodyNode as ApiNode} from '../../services/generatedApi';
import {
  formatRelativeDay,
  formatShortDate,
  formatTime,
  formatWeekdayDate,
  getDayOffset,
} from '../../utils/dates';
import {keepPhonesUnbroken} from '../../utils/phone';
import {getCardChain} from '../parcels/parcelProgress';
import type {PartialParcel} from './types';

const t = i18n.getFixedT(null, 'detail');

function getCaption({role, state, at}: ApiNode, parcel: PartialParcel): string {
  if (at)
    return getDayOffset(at) === 0
      ? `${formatRelativeDay(at)} ${formatTime(at)}`
      : formatShortDate(at);
  if (state === 'confirmed') return t('chain.confirmed');
  if (state === 'broken') return t(`chain.${parcel.noShowReason ?? 'cancelled'}`);
  if (parcel.status !== 'registered' && parcel.status !== 'in_transit') return t('chain.skipped');
  return role === 'buyer' && parcel.etaDate
    ? formatWeekdayDate(parcel.etaDate)
    : t('chain.pending');
}

/** Labels the custody chain for display. */
export function getCustodyNodes(parcel: PartialParcel): CustodyNode[] {
  const chain = parcel.custodyChain ?? getCardChain(parcel);
  const hasSeveralCarriers = chain.filter(({role}) => role === 'carrier').length > 1;
  return chain.map(node => ({
    party: node.role,
    state: node.state,
    label:
      hasSeveralCarriers && node.role === 'carrier' && node.phoneMasked
        ? keepPhonesUnbroken(t('chain.carrierWithPhone', {phone: node.phoneMasked}))
        : t(`chain.${node.role}`),
    caption: getCaption(node, parcel),
    isDamaged: node.role === 'buyer' && parcel.condition === 'damaged',
  }));
}
