import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { AppText } from '../common/AppText';
import { OfflineBanner } from '../common/OfflineBanner';

/** The title and introduction of a setup step. Every step needs a connection. */
export function SetupIntro({ title, body }) {
  const { t } = useTranslation();

  return (
    <>
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText tone="secondary">{body}</AppText>
      </View>
      <OfflineBanner body={t('setup.offline')} />
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.sm, marginBottom: spacing.sm },
});
