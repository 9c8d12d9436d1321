import { useMutation } from '@tanstack/react-query';
import { useLayoutEffect, useState } from 'react';
import { LoadingView } from '../../components/common/LoadingView';
import { ClosedPromptPage } from '../../components/questionnaire/ClosedPromptPage';
import { DeadlinePassedPage } from '../../components/questionnaire/DeadlinePassedPage';
import { OutcomePage } from '../../components/questionnaire/OutcomePage';
import { QuestionnaireForm } from '../../components/questionnaire/QuestionnaireForm';
import { useServices } from '../../context/ServicesContext';
import { useDraft } from '../../hooks/useDraft';

export function QuestionnaireScreen({ route }) {
  const { promptId, isNotificationTap } = route.params;
  const { questionnaire } = useServices();
  const [openResult, setOpenResult] = useState(null);
  const hasDraft = useDraft(draft => draft?.promptId === promptId);
  const submission = useMutation({ mutationFn: questionnaire.submitDraft });

  useLayoutEffect(() => {
    setOpenResult(questionnaire.openPrompt(promptId, { isNotificationTap }));
  }, [questionnaire, promptId, isNotificationTap]);

  if (submission.isSuccess) return <OutcomePage responseId={submission.data} />;
  if (openResult === null) return <LoadingView />;
  if (openResult !== 'open') return <ClosedPromptPage reason={openResult} />;
  if (hasDraft) return <QuestionnaireForm submission={submission} />;
  // The service deletes the draft at its deadline, and also just before a submission resolves.
  return submission.isPending ? <LoadingView /> : <DeadlinePassedPage />;
}
