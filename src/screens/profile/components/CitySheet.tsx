import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {
  BottomSheet,
  FieldMessage,
  Icon,
  ListRow,
  Notice,
  SearchField,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import type {City} from '../../../services/generatedApi';
import {
  isNameOfCity,
  MAX_TOWN_LENGTH,
  parseTown,
  searchCities,
  type CityMatch,
} from '../citySearch';

type CitySheetProps = {
  title: string;
  cities: City[] | undefined;
  isLoading: boolean;
  selectedName: string;
  onSelect: (cityName: string) => void;
  onClose: () => void;
};

export function CitySheet({
  title,
  cities,
  isLoading,
  selectedName,
  onSelect,
  onClose,
}: CitySheetProps) {
  const {t} = useTranslation(['account', 'errors']);
  const [searchText, setSearchText] = useState('');
  const matches = searchCities(cities ?? [], searchText);
  const town = parseTown(searchText);
  const isListed = matches.some(({city}) => isNameOfCity(city, searchText));
  const isInvalid = searchText.trim() !== '' && matches.length === 0 && !town;

  function renderMatch({city, alias}: CityMatch) {
    const isSelected = city.name === selectedName;
    return (
      <ListRow
        icon={isSelected ? 'location' : 'location-outline'}
        tone={isSelected ? 'accent' : 'neutral'}
        title={city.name}
        subtitle={alias ?? (city.region === city.name ? undefined : city.region)}
        trailing={isSelected && <Icon name="checkmark-circle" color="accent" />}
        onPress={() => onSelect(city.name)}
      />
    );
  }

  return (
    <BottomSheet title={title} isScrollable={false} onClose={onClose}>
      <SearchField
        label={t('city.search')}
        autoCapitalize="words"
        maxLength={MAX_TOWN_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      {isInvalid && <FieldMessage error={t('errors:codes.city_invalid')} />}
      {!cities && !isLoading && <Notice tone="warning" message={t('city.listUnavailable')} />}
      {!cities && isLoading && !town && (
        <SkeletonGroup>
          {[0, 1, 2, 3].map(index => (
            <Skeleton key={index} className="h-14 rounded-input" />
          ))}
        </SkeletonGroup>
      )}
      <View className="-mx-4 flex-1">
        <FlatList
          data={matches}
          keyExtractor={({city}) => city.name}
          keyboardShouldPersistTaps="handled"
          renderItem={({item}) => renderMatch(item)}
          ListFooterComponent={
            town && !isListed ? (
              <ListRow
                icon="add"
                title={t('city.useTyped', {town})}
                subtitle={t('city.notListed')}
                onPress={() => onSelect(town)}
              />
            ) : null
          }
        />
      </View>
    </BottomSheet>
  );
}
