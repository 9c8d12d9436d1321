import { listPendingItems, removeQueueItems, updateQueueItem } from '../store/responseQueue';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
// These can be caused by one item, a large photo for example, so later items are still attempted.
const ITEM_ERROR_CODES = [
  'network_unavailable',
  'server_error',
  'timeout',
  'unexpected_reply',
  'photo_not_found',
];
// The device orientation is applied to the pixels, so the EXIF orientation is always "upright".
const UPRIGHT_ORIENTATION = 1;

/** `status` is set only if the reply came from the API, so a proxy's 4xx is never permanent. */
function isPermanentRejection({ status }) {
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

function buildResponseBody({ id, promptId, submittedAt, answers, photoKey, photoMissingReason }) {
  const photoOrientation = photoKey ? UPRIGHT_ORIENTATION : null;
  return { ...answers, id, promptId, submittedAt, photoKey, photoMissingReason, photoOrientation };
}

/** Each step's result is on disk before the next step starts, so a kill repeats at most one. */
export function createResponseUploader({ device, stores, api }) {
  const { photoFiles } = device;

  async function uploadPhoto({ photoFileName }) {
    if (!photoFiles.hasFile(photoFileName)) return { photoMissingReason: 'file_missing' };
    try {
      const { photoKey } = await api.uploadPhoto(photoFiles.getUploadPart(photoFileName));
      return { photoKey };
    } catch (error) {
      if (!isPermanentRejection(error)) throw error;
      return { photoMissingReason: 'upload_rejected' };
    }
  }

  function deletePhoto({ photoFileName }) {
    if (photoFileName) photoFiles.deleteFile(photoFileName);
  }

  async function submitResponse(item) {
    await api.submitResponse(buildResponseBody(item));
    // The item stays, without its content, so that it counts even if an older plan arrives later.
    await updateQueueItem(stores, item.id, {
      syncState: 'synced',
      answers: null,
      photoFileName: null,
    });
    deletePhoto(item);
  }

  /** A prompt that a wrong clock let the participant open early can be answered at its real time. */
  async function resetPromptOpening(promptId) {
    const { openedPrompt } = stores.questionnaire.getState();
    if (openedPrompt?.id === promptId) await stores.questionnaire.resetState();
  }

  async function recordRejection(item, errorCode) {
    if (errorCode === 'data_deleted') {
      await removeQueueItems(stores, ({ id }) => id === item.id);
      deletePhoto(item);
      return;
    }
    if (errorCode === 'prompt_not_due') await resetPromptOpening(item.promptId);
    await updateQueueItem(stores, item.id, { syncState: 'failed', errorCode });
  }

  // Called before each request: it finds nothing once another participant has signed in.
  function findPendingItem(itemId) {
    return listPendingItems(stores).find(item => item.id === itemId);
  }

  async function sendItem(itemId) {
    const initialItem = findPendingItem(itemId);
    const needsUpload = initialItem && !initialItem.photoKey && !initialItem.photoMissingReason;
    if (needsUpload) await updateQueueItem(stores, itemId, await uploadPhoto(initialItem));

    const item = findPendingItem(itemId);
    if (!item) return;
    try {
      await submitResponse(item);
    } catch (error) {
      if (!isPermanentRejection(error)) throw error;
      if (error.code !== 'photo_not_found') return recordRejection(item, error.code);
      await updateQueueItem(stores, itemId, { photoKey: null });
      // If the server cannot find a photo that it has just accepted, wait for the backoff.
      if (needsUpload) throw error;
      await sendItem(itemId);
    }
  }

  /** Attempts each pending item once, oldest first. Rejects if any of them is still pending. */
  async function sendPendingItems() {
    let firstError = null;
    for (const item of listPendingItems(stores)) {
      try {
        await sendItem(item.id);
      } catch (error) {
        if (!ITEM_ERROR_CODES.includes(error.code)) throw error;
        firstError ??= error;
      }
    }
    if (firstError) throw firstError;
  }

  return { sendPendingItems };
}
