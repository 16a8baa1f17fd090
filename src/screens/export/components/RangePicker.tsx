import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip, DateField, SectionLabel} from '../../../components';
import {useDevice} from '../../../context/DeviceProvider';
import {getToday} from '../../../utils/dates';
import {PRESETS, type DateRange, type Preset} from '../dateRanges';

const DATE_FIELDS = ['fromDate', 'toDate'] as const;
const EARLIEST_DATE = '2020-01-01';

type RangePickerProps = {
  preset: Preset;
  range: DateRange;
  onPreset: (preset: Preset) => void;
  onRange: (range: DateRange) => void;
};

export function RangePicker({preset, range, onPreset, onRange}: RangePickerProps) {
  const {t, i18n} = useTranslation(['export', 'common']);
  const {DatePicker} = useDevice();
  const [openField, setOpenField] = useState<keyof DateRange>();

  /** A date beyond the other end moves that end too, so the range is never reversed. */
  function setDate(field: keyof DateRange, date: string) {
    const nextRange: DateRange = {...range, [field]: date};
    const {fromDate = date, toDate = date} = nextRange;
    onRange(fromDate > toDate ? {fromDate: date, toDate: date} : {fromDate, toDate});
    setOpenField(undefined);
  }

  return (
    <View className="gap-1">
      <SectionLabel label={t('period')} />
      <View role="radiogroup" aria-label={t('period')} className="flex-row flex-wrap gap-x-2">
        {PRESETS.map(name => (
          <Chip
            key={name}
            label={t(`presets.${name}`)}
            icon={name === 'custom' ? 'calendar-outline' : undefined}
            isSelected={name === preset}
            onPress={() => onPreset(name)}
          />
        ))}
      </View>
      {preset === 'custom' && (
        <View className="mt-2 flex-row flex-wrap gap-3">
          {DATE_FIELDS.map(field => (
            <DateField
              key={field}
              label={t(field)}
              placeholder={t('chooseDate')}
              value={range[field]}
              className="min-w-[150px] flex-1"
              onPress={() => setOpenField(field)}
            />
          ))}
        </View>
      )}
      {openField && (
        <DatePicker
          value={range[openField] ?? getToday()}
          minimumDate={EARLIEST_DATE}
          maximumDate={getToday()}
          language={i18n.language}
          confirmLabel={t('common:done')}
          cancelLabel={t('common:cancel')}
          onConfirm={date => setDate(openField, date)}
          onCancel={() => setOpenField(undefined)}
        />
      )}
    </View>
  );
}
