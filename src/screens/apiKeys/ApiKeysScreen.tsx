import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BarHeader,
  Button,
  EmptyState,
  Notice,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../../components';
import type {StackScreenProps} from '../../navigation/types';
import {refetchOptions} from '../../services/api';
import {useListApiKeysQuery} from '../../services/apiKeysApi';
import type {ApiKeyList, CreatedApiKey} from '../../services/generatedApi';
import {QueryErrorState} from '../errors/QueryErrorState';
import {ApiKeyRows} from './components/ApiKeyRows';
import {CreatedKeyView} from './components/CreatedKeyView';
import {CreateKeySheet} from './components/CreateKeySheet';
import {RequestExample} from './components/RequestExample';

function ApiKeysContent({keyList}: {keyList: ApiKeyList}) {
  const {t} = useTranslation('apiKeys');
  const {items, isEnabled, keyLimit} = keyList;
  if (items.length === 0) {
    const textKey = isEnabled ? 'empty' : 'upgrade';
    return (
      <EmptyState
        illustration="key"
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
      />
    );
  }
  return (
    <>
      {!isEnabled && <Notice tone="warning" message={t('upgrade.paused')} />}
      {isEnabled && items.length >= keyLimit && <Notice message={t('limitReached')} />}
      <ApiKeyRows keyList={keyList} />
      <RequestExample keyList={keyList} />
    </>
  );
}

export function ApiKeysScreen({navigation}: StackScreenProps<'ApiKeys'>) {
  const {t} = useTranslation('apiKeys');
  const listQuery = useListApiKeysQuery(undefined, refetchOptions);
  const [isCreating, setIsCreating] = useState(false);
  const [createdKey, setCreatedKey] = useState<CreatedApiKey>();
  const keyList = listQuery.data;
  const header = <BarHeader title={t('title')} onBack={navigation.goBack} />;

  if (!keyList) {
    return (
      <Screen header={header}>
        {listQuery.error ? (
          <QueryErrorState query={listQuery} />
        ) : (
          <SkeletonGroup>
            <Skeleton className="h-4 w-24 rounded-full" />
            <Skeleton className="h-40 rounded-card" />
            <Skeleton className="h-32 rounded-card" />
          </SkeletonGroup>
        )}
      </Screen>
    );
  }
  if (createdKey) {
    return (
      <CreatedKeyView
        apiKey={createdKey}
        keyList={keyList}
        onDone={() => setCreatedKey(undefined)}
      />
    );
  }

  const footer = keyList.isEnabled ? (
    <Button
      icon="add"
      label={t('create.action')}
      isDisabled={keyList.items.length >= keyList.keyLimit}
      onPress={() => setIsCreating(true)}
    />
  ) : (
    <Button
      icon="wallet-outline"
      label={t('upgrade.action')}
      onPress={() => navigation.popTo('Tabs', {screen: 'Plan'})}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <ApiKeysContent keyList={keyList} />
      {isCreating && (
        <CreateKeySheet onCreated={setCreatedKey} onClose={() => setIsCreating(false)} />
      )}
    </Screen>
  );
}
