import { useTranslation } from 'react-i18next';
import { useDraft } from '../../hooks/useDraft';
import { isStepComplete } from '../../utils/questionnaireSteps';
import { Screen } from '../common/Screen';
import { Question } from './Question';
import { StepFooter } from './StepFooter';

/** The layout of one step. `primaryButton` holds the props of a Button that replaces Next. */
export function StepPage({
  step,
  stepNavigation,
  hint,
  primaryButton,
  footerNotice,
  scrollProps,
  children,
}) {
  const { t } = useTranslation();
  const isComplete = useDraft(draft => draft !== null && isStepComplete(step, draft));
  const { steps, goToNextStep, goToPreviousStep } = stepNavigation;
  const nextButton = {
    label: t('questionnaire.next'),
    isDisabled: !isComplete,
    onPress: goToNextStep,
  };
  const backButton = { label: t('common.back'), onPress: goToPreviousStep };
  const footer = (
    <>
      {footerNotice}
      <StepFooter
        primaryButton={primaryButton ?? nextButton}
        secondaryButton={step === steps[0] ? null : backButton}
      />
    </>
  );

  return (
    <Screen footer={footer} scrollProps={scrollProps}>
      <Question variant="heading" text={t(`questionnaire.titles.${step}`)} hint={hint} />
      {children}
    </Screen>
  );
}
