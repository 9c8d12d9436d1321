import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { ConsentForm } from '../../components/setup/ConsentForm';
import { SetupIntro } from '../../components/setup/SetupIntro';
import { useServices } from '../../context/ServicesContext';
import { useConsent } from '../../hooks/useConsent';
import { useParticipant } from '../../hooks/useParticipant';

export function ConsentScreen({ navigation }) {
  const { t } = useTranslation();
  const services = useServices();
  const acceptedVersion = useParticipant()?.consentVersion;
  const consent = useConsent();
  const acceptance = useMutation({
    mutationFn: services.participant.updateParticipant,
    onError: error => {
      if (error.code === 'consent_outdated') consent.refetch();
    },
  });

  if (!consent.data) {
    return (
      <Screen>
        <SetupIntro title={t('setup.consent.title')} body={t('setup.consent.body')} />
        <QueryFallback query={consent} />
      </Screen>
    );
  }

  const { version, language, sections } = consent.data;

  function acceptConsent() {
    acceptance.mutate(
      { consentVersion: version, language },
      { onSuccess: () => navigation.navigate('WakingHours') }
    );
  }

  return (
    <ConsentForm
      // A new version has to be scrolled to its end again.
      key={version}
      sections={sections}
      isAlreadyAccepted={version === acceptedVersion}
      isSaving={acceptance.isPending}
      error={acceptance.error}
      onAccept={acceptConsent}
    />
  );
}
