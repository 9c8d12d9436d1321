import { useMutation } from '@tanstack/react-query';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { LanguageList } from '../../components/common/LanguageList';
import { Screen } from '../../components/common/Screen';
import { useServices } from '../../context/ServicesContext';
import { useLanguage } from '../../hooks/useLanguage';

export function LanguageSettingsScreen() {
  const { participant } = useServices();
  const language = useLanguage();
  const mutation = useMutation({ mutationFn: participant.changeLanguage });

  return (
    <Screen>
      <ErrorNotice error={mutation.error} />
      <LanguageList selectedLanguage={language} onSelect={mutation.mutate} />
    </Screen>
  );
}
