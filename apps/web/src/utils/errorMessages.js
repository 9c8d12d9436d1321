import { MIN_PASSWORD_LENGTH } from '@nosenote/domain';

const SECONDS_PER_MINUTE = 60;

export const ERROR_MESSAGES = {
  network_unavailable: 'The server cannot be reached. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
  server_error: 'Something went wrong on the server. Try again in a moment.',
  unexpected_reply: 'Your network answered instead of the server. Check your connection.',
  invalid_session: 'Your session had ended, so this was not done. Try again.',
  not_found: 'This cannot be found. It may have been deleted, or be outside your countries.',
  admin_required: 'Only an admin can do this.',
  invalid_credentials: 'The email address or password is wrong.',
  wrong_password: 'The current password is wrong.',
  password_too_short: `Use a password of at least ${MIN_PASSWORD_LENGTH} characters.`,
  password_too_long:
    'The password is too long. Use at most 72 characters, or fewer in a non-Latin script.',
  invalid_email: 'Enter one email address, such as name@university.org.',
  email_taken: 'A team member already has this email address.',
  last_admin: 'The study needs an active admin. Make someone else an admin first.',
  thread_changed: 'A new message has arrived. Read it first.',
  award_not_owed:
    'This payment is no longer owed: it already has a card, or the participant has donated it. Their page shows which.',
  gift_card_code_used: 'This code was already used for another gift card. Enter a new one.',
  payout_email_missing: 'The participant has no email address to send the card to.',
  mail_gateway_failed:
    'The card is recorded, but the email could not be sent. Trying again sends the same card.',
};

function getRateLimitMessage({ retryAfterSeconds }) {
  const minutes = Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE);
  return `Too many attempts. Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`;
}

export function getErrorMessage(error) {
  if (error.code === 'too_many_requests') return getRateLimitMessage(error);
  return ERROR_MESSAGES[error.code] ?? `The server refused this: ${error.message}`;
}
