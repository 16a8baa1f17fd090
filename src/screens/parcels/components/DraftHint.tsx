import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow} from '../../../components';
import {selectHasRegistrationDraft} from '../../../features/drafts/registrationDraftSlice';
import {useAppSelector} from '../../../hooks/useAppStore';

export function DraftHint({onPress}: {onPress: () => void}) {
  const {t} = useTranslation('parcels');
  const hasDraft = useAppSelector(selectHasRegistrationDraft);
  const description = useAppSelector(state => state.registrationDraft.values.description.trim());
  if (!hasDraft) return null;
  return (
    <View className="mb-3 overflow-hidden rounded-card border border-dashed border-accent bg-card">
      <ListRow
        icon="create"
        title={t('draft.title')}
        subtitle={description || t('draft.untitled')}
        onPress={onPress}
      />
    </View>
  );
}
