import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, ProgressBar, Text} from '../../../components';
import {formatNumber} from '../../../utils/amount';

type ExportProgressProps = {exportedRowCount: number; rowCount: number; onStop: () => void};

export function ExportProgress({exportedRowCount, rowCount, onStop}: ExportProgressProps) {
  const {t} = useTranslation('export');
  // Parcels registered since the count are exported too.
  const totalRowCount = Math.max(rowCount, exportedRowCount);
  return (
    <View className="min-h-14 flex-row items-center gap-4">
      <View className="flex-1 gap-2">
        <Text weight="bold">
          {t('progressCount', {
            current: formatNumber(exportedRowCount),
            total: formatNumber(totalRowCount),
          })}
        </Text>
        <ProgressBar label={t('progress')} value={exportedRowCount} max={totalRowCount} />
      </View>
      <Button isCompact variant="secondary" label={t('stop')} onPress={onStop} />
    </View>
  );
}
