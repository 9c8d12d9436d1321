import { MIN_PASSWORD_LENGTH, parseEmailAddress } from '@nosenote/domain';
import { ERROR_MESSAGES } from './errorMessages.js';
import { formatNumber } from './formatters.js';

/** Returns the react-hook-form rules of a required text, which is trimmed before validation. */
export function buildTextRules(requiredMessage, maxLength) {
  return {
    setValueAs: text => text.trim(),
    validate(text) {
      if (!text) return requiredMessage;
      if (text.length <= maxLength) return true;
      return `Use at most ${formatNumber(maxLength)} characters. This has ${formatNumber(text.length)}.`;
    },
  };
}

export const EMAIL_RULES = {
  setValueAs: text => parseEmailAddress(text) ?? text,
  validate: text => parseEmailAddress(text) !== null || ERROR_MESSAGES.invalid_email,
};

export const NEW_PASSWORD_RULES = {
  validate: password =>
    password.trim().length >= MIN_PASSWORD_LENGTH || ERROR_MESSAGES.password_too_short,
};
