import {useTranslation} from 'react-i18next';
import {BottomSheet, ListRow, RowGroup} from '../../../components';
import {useDescribeError} from '../../../services/apiErrors';
import {formatShortDate} from '../../../utils/dates';
import {getMenuSections, type MenuItem} from './actionMenu';
import {ACTIONS, type ActionSheetProps, type DetailAction} from './actionTable';

type MoreSheetProps = ActionSheetProps & {onSelect: (action: DetailAction) => void};

export function MoreSheet({parcel, onSelect, onClose}: MoreSheetProps) {
  const {t} = useTranslation('detail');
  const describeError = useDescribeError();

  function getSubtitle({action, blockedReason}: MenuItem): string | undefined {
    if (blockedReason === 'eta_required') return t('noShowNeedsEta');
    if (blockedReason === 'no_show_too_early' && parcel.noShowAvailableDate) {
      return t('noShowAvailableFrom', {date: formatShortDate(parcel.noShowAvailableDate)});
    }
    const usesChangeCounter = action === 'change_carrier' || action === 'change_office';
    const facts = [
      blockedReason && describeError({code: blockedReason}).message,
      usesChangeCounter &&
        t('fact.changesUsed', {used: parcel.changeCount, limit: parcel.changeLimit}),
    ];
    return facts.filter(Boolean).join(' · ') || undefined;
  }

  return (
    <BottomSheet title={t('moreTitle')} subtitle={parcel.code} onClose={onClose}>
      {getMenuSections(parcel).map((items, index) => (
        <RowGroup key={index}>
          {items.map(item => (
            <ListRow
              key={item.action}
              icon={ACTIONS[item.action].icon}
              tone={item.tone}
              title={t(`action.${item.action}`)}
              subtitle={getSubtitle(item)}
              // Without an ETA, the no-show sheet opens to set one.
              isDisabled={item.blockedReason !== undefined && item.blockedReason !== 'eta_required'}
              onPress={() => onSelect(item.action)}
            />
          ))}
        </RowGroup>
      ))}
    </BottomSheet>
  );
}
