import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet, IconButton, ListRow, RowGroup, SectionLabel} from '../../../components';
import {useConfirmation} from '../../../hooks/useConfirmation';
import {useRevokeApiKeyMutation} from '../../../services/apiKeysApi';
import type {ApiKey, ApiKeyList} from '../../../services/generatedApi';
import {formatRelativeTime} from '../../../utils/dates';

function RevokeKeySheet({apiKey, onClose}: {apiKey: ApiKey; onClose: () => void}) {
  const {t} = useTranslation('apiKeys');
  const [revokeApiKey] = useRevokeApiKeyMutation();
  const confirmation = useConfirmation({
    sendRequest: () => revokeApiKey({id: apiKey.id}).unwrap(),
    successMessage: t('revoke.done'),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      {...confirmation}
      isDestructive
      title={t('revoke.title')}
      message={t('revoke.message', {name: apiKey.name})}
      confirmLabel={t('revoke.confirm')}

      onClose={onClose}
    />
  );
}

export function ApiKeyRows({keyList}: {keyList: ApiKeyList}) {
  const {t} = useTranslation(['apiKeys', 'common']);
  const [keyToRevoke, setKeyToRevoke] = useState<ApiKey>();
  const {items, keyLimit, isEnabled} = keyList;

  function describeKey({secretSuffix, lastUsedAt}: ApiKey): string {
    const usage = lastUsedAt
      ? t('lastUsed', {time: formatRelativeTime(lastUsedAt)})
      : t('neverUsed');
    return `${t('suffix', {suffix: secretSuffix})}\n${usage}`;
  }

  return (
    <>
      <SectionLabel
        label={t('list')}
        trailingText={t('common:countOf', {current: items.length, total: keyLimit})}
        className="px-1"
      />
      <RowGroup>
        {items.map(apiKey => (
          <ListRow
            key={apiKey.id}
            icon="key"
            tone={isEnabled ? 'accent' : 'neutral'}
            title={apiKey.name}
            subtitle={describeKey(apiKey)}
            trailing={
              <IconButton
                icon="trash-outline"
                label={t('revoke.label', {name: apiKey.name})}
                onPress={() => setKeyToRevoke(apiKey)}
              />
            }
          />
        ))}
      </RowGroup>
      {keyToRevoke && (
        <RevokeKeySheet apiKey={keyToRevoke} onClose={() => setKeyToRevoke(undefined)} />
      )}
    </>
  );
}
