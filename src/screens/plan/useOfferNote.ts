import {useTranslation} from 'react-i18next';
import type {PlanOffer, PlanOverview} from '../../services/generatedApi';
import {formatDate} from '../../utils/dates';
import {keepUnbroken} from '../../utils/lineBreaks';

/** What the seller must know about `offer` before paying, if anything. */
export function useOfferNote(offer: PlanOffer, overview: PlanOverview) {
  const {t} = useTranslation('plan');
  const isWarning = offer.forfeitedDays > 0 || offer.remainingParcels === 0;

  function getText(): string | undefined {
    switch (offer.kind) {
      case 'renewal':
        return t('offer.renewal', {date: keepUnbroken(formatDate(offer.expiresAt))});
      case 'upgrade':
        return t('offer.upgrade', {count: offer.forfeitedDays});
      case 'after_expiry':
        return t('offer.afterExpiry', {
          date: keepUnbroken(formatDate(overview.expiresAt ?? offer.expiresAt)),
        });
      case 'new':
        return offer.remainingParcels === 0 ? t('offer.noParcelsLeft') : undefined;
    }
  }

  return {text: getText(), isWarning: isWarning && offer.kind !== 'after_expiry'};
}
