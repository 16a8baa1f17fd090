import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, EmptyState, Fab, IconButton, Screen, SearchField} from '../../components';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useNextPage} from '../../hooks/useNextPage';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import type {TabScreenProps} from '../../navigation/types';
import {dropDeepPages, prepareFullRefresh} from '../../services/parcelListApi';
import {useSeller} from '../../services/sellersApi';
import {NextPageError} from '../errors/NextPageError';
import {QueryErrorState} from '../errors/QueryErrorState';
import {DraftHint} from './components/DraftHint';
import {NoResults} from './components/NoResults';
import {ParcelList} from './components/ParcelList';
import {ParcelListSkeleton} from './components/ParcelListSkeleton';
import {ParcelsHeader} from './components/ParcelsHeader';
import {StatusFilters} from './components/StatusFilters';
import {useFilteredParcels, type StatusFilter} from './useFilteredParcels';

const SEARCH_DEBOUNCE_MS = 300;
const MAX_SEARCH_LENGTH = 200;

export function ParcelsScreen({navigation}: TabScreenProps<'Parcels'>) {
  const {t} = useTranslation('parcels');
  const dispatch = useAppDispatch();
  const seller = useSeller();
  const [status, setStatus] = useState<StatusFilter>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const {query, parcels, statusCounts, hasNoParcels} = useFilteredParcels({status, search});
  const loadNextPage = useNextPage(query);
  const refreshControl = usePullToRefresh(refreshAll);
  const openParcel = useCallback(
    (parcelId: string) => navigation.navigate('ParcelDetail', {parcelId}),
    [navigation],
  );
  const isLoaded = query.currentData !== undefined;

  async function refreshAll() {
    await dispatch(prepareFullRefresh({status, search}));
    return Promise.all([query.refetch(), seller.refetch()]);
  }

  function openRegister() {
    navigation.navigate('Register');
  }

  function changeSearchText(text: string) {
    // A new search covers every status, so that a correct code is always found.
    if (searchText === '') setStatus(undefined);
    setSearchText(text);
  }

  function clearFilters() {
    setStatus(undefined);
    setSearchText('');
  }

  function renderEmptyList() {
    if (hasNoParcels) {
      return (
        <EmptyState illustration="parcel" title={t('empty.title')} message={t('empty.message')}>
          <Button icon="add" label={t('empty.action')} onPress={openRegister} />
        </EmptyState>
      );
    }
    if (isLoaded) return <NoResults filters={{status, search}} onClear={clearFilters} />;
    return query.error ? <QueryErrorState query={query} /> : <ParcelListSkeleton cardCount={4} />;
  }

  function renderFooter() {
    if (parcels.length === 0 || (isLoaded && !query.hasNextPage)) return null;
    if (!query.isError) return <ParcelListSkeleton cardCount={1} />;
    return (
      <NextPageError
        message={t('loadMoreError')}
        onRetry={isLoaded ? query.fetchNextPage : query.refetch}
      />
    );
  }

  return (
    <Screen isScrollable={false} hasTabBar header={<ParcelsHeader seller={seller.data} />}>
      {!hasNoParcels && (
        <>
          <View className="flex-row items-center gap-2 px-4 pt-1">
            <SearchField
              label={t('search')}
              value={searchText}
              onChangeText={changeSearchText}
              autoCapitalize="characters"
              maxLength={MAX_SEARCH_LENGTH}
              className="flex-1"
            />
            <IconButton
              icon="qr-code-outline"
              isLarge
              label={t('scan')}
              onPress={() => navigation.navigate('Scan')}
            />
          </View>
          <StatusFilters selectedStatus={status} counts={statusCounts} onSelect={setStatus} />
        </>
      )}
      <ParcelList
        // A new filter starts at the top of its results.
        key={`${status}:${search}`}
        parcels={parcels}
        onOpen={openParcel}
        onStartReached={() => dispatch(dropDeepPages({status, search}))}
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
        ListHeaderComponent={status || search ? null : <DraftHint onPress={openRegister} />}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={renderFooter()}
      />
      {parcels.length > 0 && <Fab icon="add" label={t('register')} onPress={openRegister} />}
    </Screen>
  );
}
