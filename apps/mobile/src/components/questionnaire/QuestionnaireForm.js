import { getSubmitDeadline } from '@nosenote/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDraftField } from '../../hooks/useDraftField';
import { useStepNavigation } from '../../hooks/useStepNavigation';
import { QUESTIONNAIRE_STEPS } from '../../utils/questionnaireSteps';
import { DescriptionStep } from './DescriptionStep';
import { PhotoStep } from './PhotoStep';
import { PlaceStep } from './PlaceStep';
import { QuestionnaireHeader } from './QuestionnaireHeader';
import { RatingsStep } from './RatingsStep';
import { ReviewStep } from './ReviewStep';
import { SmellStep } from './SmellStep';

export function QuestionnaireForm({ submission }) {
  const { t } = useTranslation();
  const { Pager } = useDevice().components;
  const [startedAt] = useDraftField('startedAt');
  const stepNavigation = useStepNavigation();
  const { steps, currentStep } = stepNavigation;
  const stepIndex = steps.indexOf(currentStep);
  const stepLabel = t('common.step', { stepNumber: stepIndex + 1, stepCount: steps.length });
  const title = t(`questionnaire.titles.${currentStep}`);
  // The first answer changes the step count, which must not announce the first step again.
  useAnnouncement(stepIndex === 0 ? title : `${stepLabel}. ${title}`);

  // The pager mounts every page. The camera must run only while it is visible, and the review
  // would render on every change of the draft.
  const pagesByStep = {
    smell: <SmellStep stepNavigation={stepNavigation} />,
    description: <DescriptionStep stepNavigation={stepNavigation} />,
    ratings: <RatingsStep stepNavigation={stepNavigation} />,
    place: <PlaceStep stepNavigation={stepNavigation} />,
    photo: currentStep === 'photo' && <PhotoStep stepNavigation={stepNavigation} />,
    review: currentStep === 'review' && (
      <ReviewStep stepNavigation={stepNavigation} submission={submission} />
    ),
  };

  return (
    <>
      <QuestionnaireHeader
        stepIndex={stepIndex}
        stepCount={steps.length}
        deadlineMs={getSubmitDeadline(startedAt).getTime()}
      />
      <Pager pageIndex={QUESTIONNAIRE_STEPS.indexOf(currentStep)} style={styles.fill}>
        {QUESTIONNAIRE_STEPS.map(step => (
          <View
            key={step}
            collapsable={false}
            aria-hidden={step !== currentStep}
            style={[styles.fill, step !== currentStep && styles.inactivePage]}
          >
            {pagesByStep[step]}
          </View>
        ))}
      </Pager>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A second tap on Next, before the native pager has moved, must not skip a step.
  inactivePage: { pointerEvents: 'none' },
});
