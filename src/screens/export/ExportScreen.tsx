import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BarHeader, Button, EmptyState, Screen} from '../../components';
import type {StackScreenProps} from '../../navigation/types';
import {refetchOptions} from '../../services/api';
import {useCountExportRowsQuery} from '../../services/exportApi';
import {getToday} from '../../utils/dates';
import {ErrorNotice} from '../errors/ErrorNotice';
import {QueryErrorState} from '../errors/QueryErrorState';
import {ExportProgress} from './components/ExportProgress';
import {ExportSummary} from './components/ExportSummary';
import {ExportSummarySkeleton} from './components/ExportSummarySkeleton';
import {RangePicker} from './components/RangePicker';
import {getPresetRange, type Preset} from './dateRanges';
import {useCsvExport} from './useCsvExport';

export function ExportScreen({navigation}: StackScreenProps<'Export'>) {
  const {t} = useTranslation(['export', 'parcels']);
  const [preset, setPreset] = useState<Preset>('thisMonth');
  const [range, setRange] = useState(() => getPresetRange(preset, getToday()));
  const countQuery = useCountExportRowsQuery(range, refetchOptions);
  const csvExport = useCsvExport(range);
  const rowCount = countQuery.currentData?.rowCount;
  const hasCountFailed = rowCount === undefined && countQuery.isError;
  const hasNoParcels = preset === 'all' && rowCount === 0;
  const emptyTextKey = hasNoParcels ? 'emptyAccount' : 'empty';

  function selectPreset(nextPreset: Preset) {
    if (nextPreset === preset) return;
    setPreset(nextPreset);
    setRange(getPresetRange(nextPreset, getToday()));
  }

  const footer =
    csvExport.exportedRowCount === null ? (
      <>
        <ErrorNotice error={csvExport.error} />
        <Button
          icon="share-social-outline"
          label={t('submit')}
          isDisabled={!rowCount}
          onPress={csvExport.start}
        />
      </>
    ) : (
      <ExportProgress
        exportedRowCount={csvExport.exportedRowCount}
        rowCount={rowCount ?? 0}
        onStop={csvExport.stop}
      />
    );

  return (
    <Screen
      header={<BarHeader title={t('title')} onBack={navigation.goBack} />}
      footer={!hasCountFailed && !hasNoParcels && footer}>
      <RangePicker preset={preset} range={range} onPreset={selectPreset} onRange={setRange} />
      {hasCountFailed && <QueryErrorState query={countQuery} />}
      {rowCount === undefined && !hasCountFailed && <ExportSummarySkeleton />}
      {rowCount === 0 && (
        <EmptyState
          illustration="emptyDocument"
          title={t(`${emptyTextKey}.title`)}
          message={t(`${emptyTextKey}.message`)}>
          {hasNoParcels && (
            <Button
              icon="add"
              label={t('parcels:empty.action')}
              onPress={() => navigation.replace('Register')}
            />
          )}
        </EmptyState>
      )}
      {rowCount ? <ExportSummary rowCount={rowCount} range={range} /> : null}
    </Screen>
  );
}
