import {i18n} from '../../../i18n';
import type {EventType, ParcelSummary} from '../../../services/generatedApi';

export function getEventTitle(
  type: EventType,
  {condition, noShowReason}: Pick<ParcelSummary, 'condition' | 'noShowReason'>,
): string {
  if (type === 'collection_confirmed' && condition) return i18n.t(`detail:collected.${condition}`);
  if (type === 'no_show' && noShowReason) return i18n.t(`detail:noShow.${noShowReason}`);
  return i18n.t(`detail:event.${type}`);
}
