import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { AppDetails } from '../../components/settings/AppDetails';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { useParticipant } from '../../hooks/useParticipant';
import { usePermissions } from '../../hooks/usePermissions';
import { LANGUAGE_NAMES } from '../../utils/languageNames';
import { getNotificationState } from '../../utils/notificationState';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatClockTime, formatDate } = useFormatters();
  const language = useLanguage();
  const participant = useParticipant();
  const notificationState = getNotificationState(usePermissions());
  const isActive = participant.status === 'active';
  const isEmailMissing = participant.paymentChoice === 'giftcard' && !participant.payoutEmail;

  return (
    <Screen>
      <SettingsSection title={t('settings.sections.preferences')}>
        <ListRow
          icon="language"
          title={t('navigation.languageSettings')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => navigation.navigate('LanguageSettings')}
        />
        {isActive && (
          <ListRow
            icon="sunny-outline"
            title={t('navigation.wakingHoursSettings')}
            value={t('settings.wakingHours.range', {
              start: formatClockTime(participant.wakeStart),
              end: formatClockTime(participant.wakeEnd),
            })}
            onPress={() => navigation.navigate('WakingHoursSettings')}
          />
        )}
        <ListRow
          icon="notifications-outline"
          title={t('navigation.notificationSettings')}
          value={t(`settings.notifications.states.${notificationState}`)}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </SettingsSection>
      <SettingsSection title={t('settings.sections.participation')}>
        <ListRow
          icon="gift-outline"
          title={t('navigation.paymentSettings')}
          value={
            isEmailMissing
              ? t('settings.payment.emailMissing')
              : t(`settings.payment.choices.${participant.paymentChoice}`)
          }
          onPress={() => navigation.navigate('PaymentSettings')}
        />
        <ListRow
          icon="document-text-outline"
          title={t('navigation.consentReview')}
          value={t('settings.consent.acceptedOn', { date: formatDate(participant.consentedAt) })}
          onPress={() => navigation.navigate('ConsentReview')}
        />
        {isActive ? (
          <ListRow
            icon="hand-left-outline"
            title={t('navigation.withdrawal')}
            onPress={() => navigation.navigate('Withdrawal')}
          />
        ) : (
          <ListRow
            icon="archive-outline"
            title={t('settings.deletion.screenTitle')}
            value={
              participant.isDeletionRequested
                ? t('settings.deletion.requested')
                : t('settings.deletion.available')
            }
            onPress={() => navigation.navigate('Withdrawal')}
          />
        )}
      </SettingsSection>
      <SignOutButton />
      <AppDetails participantId={participant.id} />
    </Screen>
  );
}
