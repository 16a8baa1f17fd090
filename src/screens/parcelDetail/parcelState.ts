import {i18n} from '../../i18n';
import {formatRelativeDay, formatWeekdayDate, getDayOffset} from '../../utils/dates';
import {describeProgress} from '../parcels/parcelProgress';
import type {PartialParcel} from './types';

const t = i18n.getFixedT(null, 'detail');

/** `tomorrow` or `Mon 11 Jan`, for use inside a sentence. */
function formatEtaDay(etaDate: string): string {
  return Math.abs(getDayOffset(etaDate)) <= 1
    ? formatRelativeDay(etaDate).toLowerCase()
    : formatWeekdayDate(etaDate);
}

function describeArrival({etaDate, office}: PartialParcel): string | undefined {
  if (!etaDate) return office ? t('subline.office', {office}) : undefined;
  const day = formatEtaDay(etaDate);
  if (getDayOffset(etaDate) < 0) return t('subline.overdue', {day});
  return office ? t('subline.expectedAtOffice', {day, office}) : t('subline.expected', {day});
}

/** Returns the sentence that states where `parcel` is, and one supporting line. */
export function describeParcelState(parcel: PartialParcel): {headline: string; subline: string} {
  const city = parcel.destinationCity;
  const lastHolder = t(
    parcel.custodyState === 'with_carrier' ? 'subline.with_carrier' : 'subline.with_seller',
  );

  switch (parcel.status) {
    case 'registered':
      return parcel.mode === 'self'
        ? {
            headline: t('headline.selfCarry', {city}),
            subline: describeArrival(parcel) ?? t('subline.selfCarry'),
          }
        : {headline: t('headline.ready'), subline: t('subline.destination', {city})};
    case 'in_transit':
      return {
        headline: t('headline.inTransit', {city}),
        // A card does not know whether an ETA is set.
        subline:
          describeArrival(parcel) ??
          (parcel.etaDate === null ? t('subline.noEta') : describeProgress(parcel)),
      };
    case 'delivered':
      return {
        headline: t(`headline.${parcel.condition ?? 'intact'}`),
        subline: t('subline.delivered'),
      };
    case 'cancelled':
      return {headline: t('headline.cancelled'), subline: lastHolder};
    case 'failed':
      return {
        headline: parcel.noShowReason ? t(`noShow.${parcel.noShowReason}`) : t('event.no_show'),
        subline: lastHolder,
      };
  }
}
