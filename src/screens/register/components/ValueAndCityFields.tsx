import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {TextField, useWindowSize} from '../../../components';
import {formatNumber, parseAmount} from '../../../utils/amount';
import {CityField} from '../../profile/components/CityField';
import type {RegistrationForm} from '../useRegistrationForm';

/** Longer values are clipped in half of a row. */
const MAX_HALF_ROW_CHARACTERS = 9;

export function ValueAndCityFields({form}: {form: RegistrationForm}) {
  const {t} = useTranslation('register');
  const valueProps = form.getTextProps('declaredValueTzs');
  const {fontScale} = useWindowDimensions();
  const {isNarrow} = useWindowSize();
  const longestLength = Math.max(valueProps.value.length, form.values.destinationCity.length);
  const fieldClass =
    isNarrow || longestLength * fontScale > MAX_HALF_ROW_CHARACTERS ? 'w-full' : 'flex-1';

  function formatValue() {
    const result = parseAmount(valueProps.value);
    if (result.isValid) valueProps.onChangeText(formatNumber(result.amount));
    valueProps.onBlur();
  }

  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      <View className={fieldClass}>
        <TextField
          {...valueProps}
          label={t('fields.declaredValueTzs')}
          prefix="TSh"
          placeholder="25,000"
          keyboardType="number-pad"
          onBlur={formatValue}
        />
      </View>
      <View className={fieldClass}>
        <CityField
          label={t('fields.destinationCity')}
          value={form.values.destinationCity}
          error={form.getError('destinationCity')}
          onChange={city => form.setValue('destinationCity', city)}
        />
      </View>
    </View>
  );
}
