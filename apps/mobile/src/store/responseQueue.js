// An item is { id, participantId, promptId, localDate, slot, submittedAt, syncState, errorCode,
// answers, photoFileName, photoKey, photoMissingReason }. Its `id` is the response's id.

/** Lists the items that the current session may send or show, oldest first. */
export function listQueueItems(stores) {
  const { participantId } = stores.session.getState();
  return stores.responseQueue.getState().items.filter(item => item.participantId === participantId);
}

export function listPendingItems(stores) {
  return listQueueItems(stores).filter(item => item.syncState === 'pending');
}

/** Tests whether an item of any participant needs the photo file `fileName`. */
export function isPhotoQueued(stores, fileName) {
  return stores.responseQueue.getState().items.some(item => item.photoFileName === fileName);
}

export function addQueueItem(stores, item, commitOptions) {
  return stores.responseQueue.commitState(
    ({ items }) => ({ items: [...items, item] }),
    commitOptions
  );
}

/** A full disk must not stop uploads. A lost update only repeats a request that is safe to repeat. */
export function updateQueueItem(stores, itemId, changes) {
  return stores.responseQueue.commitState(
    ({ items }) => ({
      items: items.map(item => (item.id === itemId ? { ...item, ...changes } : item)),
    }),
    { isWriteOptional: true }
  );
}

export function removeQueueItems(stores, shouldRemove) {
  return stores.responseQueue.commitState(
    ({ items }) => ({ items: items.filter(item => !shouldRemove(item)) }),
    { isWriteOptional: true }
  );
}
