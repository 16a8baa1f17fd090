import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components';
import type {ParcelSummary} from '../../../services/generatedApi';

const APPEARANCES = {
  registered: {icon: 'time', tone: 'warning'},
  in_transit: {icon: 'bus', tone: 'accent'},
  delivered: {icon: 'checkmark-circle', tone: 'success'},
  damaged: {icon: 'warning', tone: 'warning'},
  cancelled: {icon: 'close-circle', tone: 'neutral'},
  failed: {icon: 'alert-circle', tone: 'danger'},
} as const;

export function StatusBadge({parcel}: {parcel: Pick<ParcelSummary, 'status' | 'condition'>}) {
  const {t} = useTranslation('parcels');
  const displayStatus = getDisplayStatus(parcel);
  return <Badge label={t(`status.${displayStatus}`)} {...APPEARANCES[displayStatus]} />;
}

export function getDisplayStatus({status, condition}: Pick<ParcelSummary, 'status' | 'condition'>) {
  return condition === 'damaged' ? condition : status;
}
