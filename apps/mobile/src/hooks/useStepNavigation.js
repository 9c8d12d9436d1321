import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import {
  findFirstIncompleteStep,
  listApplicableSteps,
  QUESTIONNAIRE_STEPS,
} from '../utils/questionnaireSteps';
import { useDraft } from './useDraft';
import { useDraftField } from './useDraftField';

/** Moves between the questionnaire's steps. The current step is stored in the draft. */
export function useStepNavigation() {
  const [stepIndex, setStepIndex] = useDraftField('stepIndex');
  const [smelledSomething] = useDraftField('smelledSomething');
  const [isEditing, setIsEditing] = useState(false);
  // An edit returns to the review, by way of any step that the edit has made applicable.
  const stepAfterEdit = useDraft(draft => isEditing && draft && findFirstIncompleteStep(draft));
  const steps = listApplicableSteps({ smelledSomething });
  const currentStep = QUESTIONNAIRE_STEPS[stepIndex];
  const previousStep = steps[steps.indexOf(currentStep) - 1];
  const nextStep = isEditing ? stepAfterEdit : steps[steps.indexOf(currentStep) + 1];

  function goToStep(step) {
    Keyboard.dismiss();
    setStepIndex(QUESTIONNAIRE_STEPS.indexOf(step));
  }

  function goToPreviousStep() {
    setIsEditing(false);
    goToStep(previousStep);
  }

  function editStep(step) {
    setIsEditing(true);
    goToStep(step);
  }

  // Returning false on the first step lets the navigator close the questionnaire.
  const handleHardwareBack = useEffectEvent(() => {
    if (!previousStep) return false;
    goToPreviousStep();
    return true;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleHardwareBack);
    return () => subscription.remove();
  }, []);

  return {
    steps,
    currentStep,
    goToStep,
    goToNextStep: () => goToStep(nextStep),
    goToPreviousStep,
    editStep,
  };
}
