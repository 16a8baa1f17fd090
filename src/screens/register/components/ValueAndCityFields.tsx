import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TextField} from '../../../components';
import {formatNumber, parseAmount} from '../../../utils/amount';
import {CityField} from '../../profile/components/CityField';
import type {RegistrationForm} from '../useRegistrationForm';

export function ValueAndCityFields({form}: {form: RegistrationForm}) {
  const {t} = useTranslation('register');
  const valueProps = form.getTextProps('declaredValueTzs');

  function formatValue() {
    const result = parseAmount(valueProps.value);
    if (result.isValid) valueProps.onChangeText(formatNumber(result.amount));
    valueProps.onBlur();
  }

  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      <View className="min-w-[9.5rem] flex-1">
        <TextField
          {...valueProps}
          label={t('fields.declaredValueTzs')}
          prefix="TSh"
          placeholder="25,000"
          keyboardType="number-pad"
          onBlur={formatValue}
        />
      </View>
      <View className="min-w-[9.5rem] flex-1">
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
