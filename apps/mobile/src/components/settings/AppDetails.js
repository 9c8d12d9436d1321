import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { iconSizes, spacing } from '../../../styles/layout';
import { useDevice } from '../../context/ServicesContext';
import { AppText } from '../common/AppText';
import { BrandMark } from '../common/BrandMark';

export function AppDetails({ participantId }) {
  const { t } = useTranslation();
  const { appInfo } = useDevice();

  return (
    <View style={styles.details}>
      <BrandMark size={iconSizes.large} />
      <AppText variant="label" isBold isCentered>
        {t('settings.appVersion', { version: appInfo.appVersion })}
      </AppText>
      <View style={styles.participantId}>
        <AppText variant="caption" tone="secondary" isCentered>
          {t('settings.participantId')}
        </AppText>
        <AppText selectable variant="caption" tone="secondary" isCentered isLeftToRight>
          {participantId}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.base },
  participantId: { alignSelf: 'stretch' },
});
