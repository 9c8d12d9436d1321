import { listServerResponses } from './testApi';
import { listScheduledNotifications } from './testDevice';

export function listIds(records) {
  return records.map(record => record.id);
}

/** Lists the `syncState` of every item in the response queue, oldest first. */
export function listSyncStates({ stores }) {
  return stores.responseQueue.getState().items.map(item => item.syncState);
}

export function getDraft({ stores }) {
  return stores.questionnaire.getState().draft;
}

export async function listServerResponseIds(participant) {
  return listIds(await listServerResponses(participant.id));
}

export function listScheduledPromptIds(device) {
  return listIds(listScheduledNotifications(device));
}

export function listPresentedNotifications(device) {
  return device.controls.getState().presentedNotifications;
}

/** Fakes the app's timers and leaves those that real HTTP and PostgreSQL connections need. */
export function enableFakeAppTimers() {
  jest.useFakeTimers({
    doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
}
