// An item is { participantId, deleteData, requestedAtMs }.

/** Lists the unsent withdrawal requests of the current session's participant, oldest first. */
export function listPendingWithdrawals(stores) {
  const { participantId } = stores.session.getState();
  return stores.withdrawalQueue
    .getState()
    .items.filter(item => item.participantId === participantId);
}

export function addWithdrawal(stores, withdrawal) {
  return stores.withdrawalQueue.commitState(({ items }) => ({ items: [...items, withdrawal] }));
}

export function removeWithdrawals(stores, withdrawals) {
  return stores.withdrawalQueue.commitState(
    ({ items }) => ({
      items: items.filter(item => !withdrawals.includes(item)),
    }),
    { isWriteOptional: true }
  );
}
