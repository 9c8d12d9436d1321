import { createTeamApi } from '@nosenote/http-client';

export const teamApi = createTeamApi();
