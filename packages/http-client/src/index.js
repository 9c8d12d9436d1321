export { ApiError } from './apiError.js';
export { createParticipantApi } from './participantApi.js';
export { createTeamApi } from './teamApi.js';
