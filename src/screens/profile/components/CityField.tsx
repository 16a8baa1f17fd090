import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {SelectField} from '../../../components';
import {useListCitiesQuery} from '../../../services/sellersApi';
import {CitySheet} from './CitySheet';

type CityFieldProps = {
  label: string;
  value: string;
  onChange: (cityName: string) => void;
  error?: string;
  className?: string;
};

export function CityField({onChange, ...fieldProps}: CityFieldProps) {
  const {t} = useTranslation('account');
  const [isOpen, setIsOpen] = useState(false);
  const citiesQuery = useListCitiesQuery(undefined, {
    refetchOnMountOrArgChange: false,
    refetchOnReconnect: true,
  });

  function openSheet() {
    Keyboard.dismiss();
    if (citiesQuery.isError) citiesQuery.refetch();
    setIsOpen(true);
  }

  function selectCity(cityName: string) {
    setIsOpen(false);
    onChange(cityName);
  }

  return (
    <>
      <SelectField {...fieldProps} placeholder={t('city.placeholder')} onPress={openSheet} />
      {isOpen && (
        <CitySheet
          title={fieldProps.label}
          cities={citiesQuery.data?.items}
          isLoading={citiesQuery.isFetching}
          selectedName={fieldProps.value}
          onSelect={selectCity}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
