import { createStore } from 'zustand/vanilla';
import { createPersistedStore } from './persistedStore';

/** Creates the app's stores. docs/offline-sync.md describes what each one holds. */
export function createStores({ storage, language, timeZone }) {
  return {
    preferences: createPersistedStore(storage, 'preferences', {
      language,
      hasChosenLanguage: false,
      pendingSignIn: null,
    }),
    session: createPersistedStore(storage, 'session', {
      // Outlives `participant` after a device move, when the session can still upload the queue.
      participantId: null,
      participant: null,
      signOutReason: null,
    }),
    plan: createPersistedStore(storage, 'plan', {
      prompts: [],
      answeredPromptIds: [],
      isFinalPlan: false,
      reportedTimeZone: null,
      clockOffsetMs: 0,
      acceptedNotificationIds: [],
    }),
    questionnaire: createPersistedStore(storage, 'questionnaire', {
      openedPrompt: null,
      draft: null,
    }),
    responseQueue: createPersistedStore(storage, 'responseQueue', { items: [] }),
    withdrawalQueue: createPersistedStore(storage, 'withdrawalQueue', { items: [] }),
    contact: createPersistedStore(storage, 'contact', { threads: null, announcedMessageIds: [] }),
    summary: createPersistedStore(storage, 'summary', { summary: null }),
    runtime: createStore(() => ({
      isRestored: false,
      isOffline: false,
      timeZone,
      permissions: { notifications: 'undetermined', exactAlarms: null },
      syncError: null,
      // Changes each second in the foreground, so that time-dependent selectors are evaluated again.
      lastTickAtMs: null,
    })),
  };
}

export async function loadStores({ runtime, ...persistedStores }) {
  await Promise.all(Object.values(persistedStores).map(store => store.loadState()));
}

/** Clears what belongs to the signed-in participant, except for the two queues. */
export async function resetParticipantStores({ plan, questionnaire, contact, summary }) {
  await Promise.all([plan, questionnaire, contact, summary].map(store => store.resetState()));
}
