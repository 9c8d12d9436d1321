import { listTeamMembers } from '../../db/teamMembers.js';
import { addTeamMember, changeTeamMember, resetPassword } from '../../services/teamMembers.js';

export async function getTeamMembers(request) {
  return { teamMembers: await listTeamMembers(request.server.context.db, request.scope) };
}

export async function postTeamMember(request, reply) {
  const teamMember = await addTeamMember(request.server.context, request.teamMember, request.body);
  return reply.code(201).send(teamMember);
}

export async function putTeamMember(request) {
  const { teamMember, params, body, server } = request;
  return changeTeamMember(server.context, teamMember, { ...body, id: params.id });
}

export async function putMemberPassword(request, reply) {
  const { teamMember, params, body, server } = request;
  await resetPassword(server.context, teamMember, { id: params.id, password: body.password });
  return reply.code(204).send();
}
