import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice } from '../common/Notice';
import { ReviewAnswers } from './ReviewAnswers';
import { StepPage } from './StepPage';

/** `submission` is the mutation that writes the draft to the response queue. */
export function ReviewStep({ stepNavigation, submission }) {
  const { t } = useTranslation();
  const errorTitle = submission.isError ? t('questionnaire.review.saveFailedTitle') : null;
  useAnnouncement(errorTitle);

  return (
    <StepPage
      step="review"
      stepNavigation={stepNavigation}
      footerNotice={
        errorTitle && (
          <Notice tone="error" title={errorTitle} body={t('questionnaire.review.saveFailedBody')} />
        )
      }
      primaryButton={{
        label: t('questionnaire.submit'),
        isLoading: submission.isPending,
        onPress: submission.mutate,
      }}
    >
      <ReviewAnswers onEdit={stepNavigation.editStep} />
    </StepPage>
  );
}
