import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../hooks/usePrompts';
import { MessagePage } from './MessagePage';
import { StepFooter } from './StepFooter';

const ICONS_BY_REASON = {
  expired: 'hourglass-outline',
  answered: 'checkmark-done',
  unavailable: 'calendar-clear-outline',
};

/** Explains why a prompt cannot be answered, and leads to the open prompt if there is one. */
export function ClosedPromptPage({ reason }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openPrompt } = usePrompts();
  const closeButton = { label: t('common.close'), onPress: navigation.goBack };
  const openPromptButton = {
    label: t('questionnaire.closed.goToOpenPrompt'),
    onPress: () => navigation.replace('Questionnaire', { promptId: openPrompt.id }),
  };

  return (
    <MessagePage
      icon={ICONS_BY_REASON[reason]}
      title={t(`questionnaire.closed.titles.${reason}`)}
      body={t(`questionnaire.closed.explanations.${reason}`)}
      footer={
        openPrompt ? (
          <StepFooter primaryButton={openPromptButton} secondaryButton={closeButton} />
        ) : (
          <StepFooter primaryButton={closeButton} />
        )
      }
    />
  );
}
