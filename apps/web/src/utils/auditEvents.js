import { formatCountry, formatMoney, formatShortId, MISSING_VALUE } from './formatters.js';
import { formatAwards, formatMemberCountries, ROLE_LABELS } from './labels.js';

function listParticipantDetails({ participantId }) {
  return [`Participant ${formatShortId(participantId)}`];
}

function listGiftCardDetails(details) {
  const { awards, amount, currency } = details;
  return [...listParticipantDetails(details), formatAwards(awards), formatMoney(amount, currency)];
}

function listCountryDetails({ open, currency, baseAmount, bonusAmount }) {
  return [
    open ? 'Open' : 'Closed',
    `Base ${formatMoney(baseAmount, currency)}`,
    `Bonus ${formatMoney(bonusAmount, currency)}`,
  ];
}

function listMemberDetails(member) {
  const status = member.isActive ? 'Active' : 'Deactivated';
  return [member.email, ROLE_LABELS[member.role], formatMemberCountries(member), status];
}

function listExportDetails({ includePhotos }) {
  return [includePhotos ? 'With photos' : 'Without photos'];
}

const AUDIT_ACTIONS = {
  signed_in: { label: 'Signed in', listDetails: () => [] },
  password_changed: { label: 'Changed own password', listDetails: () => [] },
  exported: { label: 'Exported data', listDetails: listExportDetails },
  gift_card_sent: { label: 'Sent a gift card', listDetails: listGiftCardDetails },
  gift_card_resent: { label: 'Resent a gift card', listDetails: listGiftCardDetails },
  photo_removed: { label: 'Removed a photo', listDetails: listParticipantDetails },
  country_changed: { label: 'Changed a country', listDetails: listCountryDetails },
  member_added: { label: 'Added a member', listDetails: listMemberDetails },
  member_changed: { label: 'Changed a member', listDetails: listMemberDetails },
  password_reset: { label: 'Reset a password', listDetails: ({ email }) => [email] },
};

/** A page loaded before a server upgrade can receive an action that it has no label for. */
function getAuditAction(action) {
  return AUDIT_ACTIONS[action] ?? { label: action, listDetails: () => [] };
}

export function formatAuditAction({ action }) {
  return getAuditAction(action).label;
}

export function formatAuditDetails({ action, countryCode, details }) {
  const parts = getAuditAction(action).listDetails(details);
  if (countryCode) parts.unshift(formatCountry(countryCode));
  return parts.join(' · ') || MISSING_VALUE;
}
