import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { AppText } from '../../components/common/AppText';
import { BrandMark } from '../../components/common/BrandMark';
import { Button } from '../../components/common/Button';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { LanguageList } from '../../components/common/LanguageList';
import { Screen } from '../../components/common/Screen';
import { SignOutNotice } from '../../components/setup/SignOutNotice';
import { useServices } from '../../context/ServicesContext';
import { useLanguage } from '../../hooks/useLanguage';
import { useSession } from '../../hooks/useSession';
import { useSetupNavigationState } from '../../hooks/useSetupNavigationState';

const BRAND_MARK_SIZE_POINTS = 88;
const TAGLINE_MAX_WIDTH_POINTS = 280;

export function LanguageScreen({ navigation }) {
  const { t } = useTranslation();
  const { participant } = useServices();
  const { status } = useSession();
  const language = useLanguage();
  const setupState = useSetupNavigationState();

  function openNextStep() {
    if (status === 'signedIn') {
      navigation.reset(setupState);
    } else {
      navigation.navigate('PhoneEntry');
    }
  }

  const languageChange = useMutation({
    mutationFn: participant.changeLanguage,
    onSuccess: openNextStep,
  });

  const footer = (
    <>
      <ErrorNotice error={languageChange.error} />
      <Button label={t('common.continue')} onPress={() => languageChange.mutate(language)} />
    </>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.welcome}>
        <BrandMark size={BRAND_MARK_SIZE_POINTS} />
        <AppText role="heading" variant="title" isCentered style={styles.title}>
          {t('setup.language.title')}
        </AppText>
        <AppText tone="secondary" isCentered style={styles.tagline}>
          {t('setup.language.body')}
        </AppText>
      </View>
      <SignOutNotice />
      <View style={styles.languages}>
        <AppText role="heading" variant="label" isBold>
          {t('setup.language.listLabel')}
        </AppText>
        <LanguageList selectedLanguage={language} onSelect={languageChange.mutate} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { marginTop: spacing.sm },
  tagline: { maxWidth: TAGLINE_MAX_WIDTH_POINTS },
  languages: { gap: spacing.sm },
});
