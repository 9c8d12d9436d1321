import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { iconSizes, MIN_CONTROL_SIZE_POINTS, radii, spacing } from '../../../styles/layout';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { getCountry } from '../../utils/countries';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { CountryLabel } from './CountryLabel';

export function CountryField({ countryCode, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const country = countryCode ? getCountry(countryCode, language) : null;
  const label = t('setup.phone.countryLabel');
  const placeholder = t('setup.phone.chooseCountry');

  return (
    <View style={styles.field}>
      <AppText variant="label" isBold>
        {label}
      </AppText>
      <Touchable
        aria-label={`${label}: ${country?.name ?? placeholder}`}
        onPress={onPress}
        style={[styles.selector, { backgroundColor: colors.card, borderColor: colors.border }]}
      >
        {country ? (
          <CountryLabel country={country} />
        ) : (
          <AppText tone="secondary" style={styles.placeholder}>
            {placeholder}
          </AppText>
        )}
        <Icon name="chevron-down" size={iconSizes.small} color={colors.textSecondary} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  selector: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_CONTROL_SIZE_POINTS + spacing.xs,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  placeholder: { flex: 1 },
});
