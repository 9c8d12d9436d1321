export const queryKeys = {
  threads: ['threads'],
  summary: ['summary'],
  messages: threadId => ['messages', threadId],
  consent: language => ['consent', language],
};
