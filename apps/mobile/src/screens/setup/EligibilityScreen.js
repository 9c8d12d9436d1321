import { useMutation } from '@tanstack/react-query';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { Screen } from '../../components/common/Screen';
import { SetupIntro } from '../../components/setup/SetupIntro';
import { YesNoQuestion } from '../../components/setup/YesNoQuestion';
import { useServices } from '../../context/ServicesContext';
import { useParticipant } from '../../hooks/useParticipant';

const QUESTION_NAMES = ['isAdult', 'hasNormalSenseOfSmell', 'usesOnePhone'];

export function EligibilityScreen({ navigation }) {
  const { t } = useTranslation();
  const services = useServices();
  const defaultAnswer = useParticipant()?.eligibilityConfirmed ? 'yes' : null;
  const update = useMutation({ mutationFn: services.participant.updateParticipant });
  const { control, handleSubmit, watch } = useForm({
    defaultValues: Object.fromEntries(QUESTION_NAMES.map(name => [name, defaultAnswer])),
  });
  const hasUnansweredQuestion = watch(QUESTION_NAMES).includes(null);

  function submitAnswers(answers) {
    if (Object.values(answers).includes('no')) {
      navigation.replace('Ineligible');
      return;
    }
    update.mutate(
      { eligibilityConfirmed: true },
      { onSuccess: () => navigation.navigate('Consent') }
    );
  }

  const footer = (
    <>
      <ErrorNotice error={update.error} />
      <Button
        label={t('common.continue')}
        isDisabled={hasUnansweredQuestion}
        isLoading={update.isPending}
        onPress={handleSubmit(submitAnswers)}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <SetupIntro title={t('setup.eligibility.title')} body={t('setup.eligibility.body')} />
      {QUESTION_NAMES.map(name => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <YesNoQuestion
              question={t(`setup.eligibility.questions.${name}`)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </Screen>
  );
}
