export { ApiError } from './apiError.js';
export { createParticipantApi } from './participantApi.js';
