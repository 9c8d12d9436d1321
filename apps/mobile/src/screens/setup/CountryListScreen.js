import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  MIN_CONTROL_SIZE_POINTS,
  OUTLINE_WIDTH_POINTS,
  radii,
  spacing,
} from '../../../styles/layout';
import { MessageView } from '../../components/common/MessageView';
import { TextField } from '../../components/common/TextField';
import { Touchable } from '../../components/common/Touchable';
import { CountryLabel } from '../../components/setup/CountryLabel';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { listCountries, searchCountries } from '../../utils/countries';

const INITIAL_ROW_COUNT = 16;

export function CountryListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const countries = useMemo(() => listCountries(language), [language]);

  function renderCountry({ item: country }) {
    const { countryCode } = country;
    const isSelected = countryCode === route.params.countryCode;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => navigation.popTo('PhoneEntry', { countryCode })}
        style={[
          styles.row,
          { backgroundColor: colors.card, borderColor: isSelected ? colors.accent : colors.card },
        ]}
      >
        <CountryLabel country={country} />
      </Touchable>
    );
  }

  return (
    <FlatList
      data={searchCountries(countries, query)}
      keyExtractor={country => country.countryCode}
      renderItem={renderCountry}
      initialNumToRender={INITIAL_ROW_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.search}
      ListHeaderComponent={
        <TextField
          label={t('setup.countryList.searchLabel')}
          value={query}
          enterKeyHint="search"
          autoCorrect={false}
          onChangeText={setQuery}
        />
      }
      ListEmptyComponent={
        <MessageView
          icon="search"
          title={t('setup.countryList.emptyTitle')}
          body={t('setup.countryList.emptyBody')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.base },
  search: { marginBottom: spacing.base },
  row: {
    flexDirection: 'row',
    minHeight: MIN_CONTROL_SIZE_POINTS,
    marginBottom: spacing.xs,
    padding: spacing.md,
    borderWidth: OUTLINE_WIDTH_POINTS,
    borderRadius: radii.control,
  },
});
