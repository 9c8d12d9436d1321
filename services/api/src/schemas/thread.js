import { MAX_MESSAGE_LENGTH, MAX_SUBJECT_LENGTH } from '@nosenote/domain';
import {
  allowNull,
  booleanSchema,
  countryCodeSchema,
  dateTimeSchema,
  defineEnum,
  defineObject,
  defineText,
  languageSchema,
  stringSchema,
  uuidSchema,
} from './common.js';

export const newMessageProperties = {
  id: uuidSchema,
  body: { type: 'string', maxLength: MAX_MESSAGE_LENGTH },
};
export const newThreadProperties = {
  ...newMessageProperties,
  subject: defineText(MAX_SUBJECT_LENGTH),
};

const threadProperties = {
  id: uuidSchema,
  subject: stringSchema,
  lastMessageAt: dateTimeSchema,
  lastMessageBody: stringSchema,
};

export const threadSchema = defineObject({
  ...threadProperties,
  unread: booleanSchema,
  lastTeamMessageId: allowNull(uuidSchema),
});

export const inboxThreadSchema = defineObject({
  ...threadProperties,
  participantId: uuidSchema,
  countryCode: countryCodeSchema,
  language: languageSchema,
  isUnanswered: booleanSchema,
  isDeletionRequested: booleanSchema,
});

export const messageSchema = defineObject({
  id: uuidSchema,
  threadId: uuidSchema,
  author: defineEnum(['participant', 'team']),
  body: stringSchema,
  photoKey: allowNull(uuidSchema),
  createdAt: dateTimeSchema,
});

export const inboxMessageSchema = defineObject({
  ...messageSchema.properties,
  teamMemberEmail: allowNull(stringSchema),
});
