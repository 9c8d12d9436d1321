import { randomUUID } from 'node:crypto';
import { PLACE_TYPES, SMELL_CATEGORIES } from '@nosenote/domain';

const SLOT_TIMES = ['09:00', '12:30', '16:00', '19:30'];

export const SMELL_ANSWERS = {
  smelledSomething: true,
  description: 'Freshly ground coffee and warm bread',
  categories: ['food', 'drink'],
  pleasantness: 0.85,
  intensity: 0.4,
  familiarity: 1,
  placeType: 'outdoors',
  indoor: false,
  photoMissingReason: 'permission_denied',
};

function buildPastPrompt(participantId, index) {
  const slotIndex = index % SLOT_TIMES.length;
  const localDate = `2027-01-${31 - Math.floor(index / SLOT_TIMES.length)}`;
  return {
    id: randomUUID(),
    participantId,
    localDate,
    slot: slotIndex + 1,
    timeZone: 'UTC',
    scheduledLocalTime: SLOT_TIMES[slotIndex],
    scheduledAt: `${localDate}T${SLOT_TIMES[slotIndex]}Z`,
    fetchedAt: localDate,
  };
}

function buildResponse({ id: promptId, participantId, scheduledAt }, index) {
  return {
    ...SMELL_ANSWERS,
    id: randomUUID(),
    promptId,
    participantId,
    categories: [SMELL_CATEGORIES[index % SMELL_CATEGORIES.length]],
    placeType: PLACE_TYPES[index % PLACE_TYPES.length],
    language: 'en',
    startedAt: scheduledAt,
    submittedAt: scheduledAt,
    receivedAt: scheduledAt,
  };
}

/** Stores `responseCount` responses in the last days of January 2027, four a day. */
export async function insertPastResponses(db, participantId, responseCount) {
  const prompts = Array.from({ length: responseCount }, (_, index) =>
    buildPastPrompt(participantId, index)
  );
  await db('prompts').insert(prompts);
  await db('responses').insert(prompts.map(buildResponse));
  await db('participants').where({ id: participantId }).update({ completedCount: responseCount });
}

export function updateDraft(page, changes) {
  return page.evaluate(
    draftChanges => window.nosenote.services.questionnaire.updateDraft(draftChanges),
    changes
  );
}

/** Moves to the next prompt and submits SMELL_ANSWERS with `changes`, without the screens. */
export async function answerNextPrompt(page, changes) {
  await page.evaluate(
    async answers => {
      const { controls, services, skipToNextPrompt } = window.nosenote;
      const notificationId = await skipToNextPrompt();
      const { presentedNotifications } = controls.getState();
      const { data } = presentedNotifications.find(({ id }) => id === notificationId);
      services.questionnaire.openPrompt(data.promptId);
      services.questionnaire.updateDraft(answers);
      await services.questionnaire.submitDraft();
      await services.sync.waitUntilIdle();
    },
    { ...SMELL_ANSWERS, ...changes }
  );
}

/** Makes the app fetch what a test has changed in the database. */
export function syncApp(page) {
  return page.evaluate(() => window.nosenote.services.sync.syncAll());
}
