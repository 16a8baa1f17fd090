import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, FeatureList, IconBox, Notice, Text} from '../../../components';
import {formatNumber} from '../../../utils/amount';
import {formatDate} from '../../../utils/dates';
import {keepUnbroken} from '../../../utils/lineBreaks';
import type {DateRange} from '../dateRanges';

export function ExportSummary({rowCount, range}: {rowCount: number; range: DateRange}) {
  const {t} = useTranslation('export');
  const {fromDate, toDate} = range;
  return (
    <>
      <Card className="gap-4">
        <View className="flex-row items-center gap-3 border-b border-border pb-4">
          <IconBox icon="document-text" size={52} />
          <View className="flex-1">
            <Text variant="heading">
              {t('rowCount', {count: rowCount, rows: formatNumber(rowCount)})}
            </Text>
            <Text variant="caption">
              {fromDate && toDate
                ? [fromDate, toDate].map(date => keepUnbroken(formatDate(date))).join(' – ')
                : t('allDates')}
            </Text>
          </View>
        </View>
        <FeatureList features={[t('contents.rows'), t('contents.events'), t('contents.format')]} />
      </Card>
      <Notice icon="lock-closed" message={t('privacy')} />
    </>
  );
}
