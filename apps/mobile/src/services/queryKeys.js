export const queryKeys = {
  threads: ['threads'],
  summary: ['summary'],
  getMessagesKey: threadId => ['messages', threadId],
  getConsentKey: language => ['consent', language],
};
