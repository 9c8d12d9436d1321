import { SUBMIT_WINDOW_MINUTES } from '@nosenote/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MessagePage } from './MessagePage';
import { StepFooter } from './StepFooter';

export function DeadlinePassedPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // Submit keeps its position, so that a tap just after the deadline cannot dismiss the message.
  return (
    <MessagePage
      icon="hourglass-outline"
      title={t('questionnaire.timeUp.title')}
      body={t('questionnaire.timeUp.body', { count: SUBMIT_WINDOW_MINUTES })}
      footer={
        <StepFooter
          primaryButton={{ label: t('questionnaire.submit'), isDisabled: true }}
          secondaryButton={{ label: t('common.close'), onPress: navigation.goBack }}
        />
      }
    />
  );
}
