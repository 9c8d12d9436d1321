import { getPromptDeadline, getPromptState, TARGET_RESPONSE_COUNT } from '@nosenote/domain';
import { listQueueItems } from '../store/responseQueue';
import { listPendingWithdrawals } from '../store/withdrawalQueue';
import { getCurrentLocalDate } from './localTime';

// These selectors combine the server's last replies with what the phone has not sent yet.

export function getParticipant({ stores }) {
  const { participant } = stores.session.getState();
  if (!participant) return null;
  const withdrawals = listPendingWithdrawals(stores);
  const isWithdrawalPending = withdrawals.length > 0;
  const isDeletionRequested =
    Boolean(participant.deletionRequestedAt) || withdrawals.some(({ deleteData }) => deleteData);
  const status = isWithdrawalPending ? 'withdrawn' : participant.status;
  return { ...participant, status, isWithdrawalPending, isDeletionRequested };
}

function listCountedItems(stores) {
  return listQueueItems(stores).filter(item => item.syncState !== 'failed');
}

function getCompletedCount({ stores }) {
  const answeredPromptIds = new Set([
    ...stores.plan.getState().answeredPromptIds,
    ...listCountedItems(stores).map(item => item.promptId),
  ]);
  // The participant's own count is higher between sign-in and the first plan.
  return Math.max(answeredPromptIds.size, getParticipant({ stores })?.completedCount ?? 0);
}

/** A `completed` participant may still submit the last prompt of the last day. */
export function canAnswerPrompts({ stores }) {
  const status = getParticipant({ stores })?.status;
  const isEnrolled = status === 'active' || status === 'completed';
  return isEnrolled && getCompletedCount({ stores }) < TARGET_RESPONSE_COUNT;
}

function listStoredPrompts(stores) {
  const { prompts } = stores.plan.getState();
  const { openedPrompt, draft } = stores.questionnaire.getState();
  const isOpenedPrompt = prompt => prompt.id === openedPrompt?.id;
  // The server accepts a response to a prompt that was re-planned while it was being answered.
  if (draft && !prompts.some(isOpenedPrompt)) return [...prompts, openedPrompt];
  return prompts.map(prompt => (isOpenedPrompt(prompt) ? openedPrompt : prompt));
}

/** Lists the known prompts, each with its current `state`. */
export function listPrompts({ stores, clock }) {
  const { answeredPromptIds } = stores.plan.getState();
  const countedItems = listCountedItems(stores);
  const nowMs = clock.getNowMs();
  return listStoredPrompts(stores).map(prompt => {
    const isAnswered =
      answeredPromptIds.includes(prompt.id) ||
      countedItems.some(item => item.localDate === prompt.localDate && item.slot === prompt.slot);
    return { ...prompt, state: getPromptState({ ...prompt, isAnswered }, nowMs) };
  });
}

/** Lists the prompts that can be answered now or later. */
export function listRemainingPrompts({ stores, clock }) {
  if (!canAnswerPrompts({ stores })) return [];
  return listPrompts({ stores, clock }).filter(({ state }) =>
    ['scheduled', 'open'].includes(state)
  );
}

export function getProgress({ stores, clock }) {
  const status = getParticipant({ stores })?.status;
  const completedCount = getCompletedCount({ stores });
  const isLastPlan = status === 'completed' || stores.plan.getState().isFinalPlan;
  const isStudyEnded =
    status === 'withdrawn' ||
    completedCount >= TARGET_RESPONSE_COUNT ||
    (isLastPlan && listRemainingPrompts({ stores, clock }).length === 0);
  return { completedCount, isStudyEnded };
}

export function getOpenPrompt({ stores, clock }) {
  const prompt = listRemainingPrompts({ stores, clock }).find(({ state }) => state === 'open');
  if (!prompt) return null;
  const deadlineMs = getPromptDeadline(prompt).getTime();
  return { id: prompt.id, deadlineMs, isStarted: Boolean(prompt.openedAt) };
}

/** Lists the current day's prompts that have fallen due. */
export function listTodayPrompts({ stores, clock }) {
  const participant = getParticipant({ stores });
  if (!participant?.wakeStart) return [];
  const { timeZone } = stores.runtime.getState();
  const duePrompts = listPrompts({ stores, clock }).filter(({ state }) => state !== 'scheduled');
  const localDate =
    duePrompts.find(({ state }) => state === 'open')?.localDate ??
    getCurrentLocalDate(participant, clock.getNowMs(), timeZone);
  return duePrompts.filter(prompt => prompt.localDate === localDate);
}
