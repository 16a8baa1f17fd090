import {i18n} from '../../i18n';
import type {InboxItem} from '../../services/generatedApi';
import {formatShortDate} from '../../utils/dates';
import {keepUnbroken} from '../../utils/lineBreaks';

/** Returns the item's text in the app's current language. */
export function describeItem({kind, data}: InboxItem): {title: string; body: string} {
  const t = i18n.getFixedT(null, 'inbox');
  const {purpose = 'pickup', plan = 'free', openedBy = 'seller', outcome = 'inconclusive'} = data;
  const values = {
    code: data.parcelCode,
    plan: i18n.t(`planName.${plan}`),
    date: data.date && keepUnbroken(formatShortDate(data.date)),
    outcome: i18n.t(`detail:outcome.${outcome}`),
  };
  const quota = plan === 'free' ? 'free' : 'monthly';

  switch (kind) {
    case 'pin_expired':
    case 'sms_failed':
      return {title: t(`${kind}.title`), body: t(`${kind}.${purpose}`, values)};
    case 'dispute_opened':
      return {title: t(`${kind}.${openedBy}`), body: t(`${kind}.body`, values)};
    case 'quota_warning':
    case 'quota_reached':
      return {
        title: t(`${kind}.${quota}`, {count: data.remainingCount ?? 0}),
        body: t(`quotaAdvice.${quota}`, values),
      };
    default:
      return {title: t(`${kind}.title`, values), body: t(`${kind}.body`, values)};
  }
}
