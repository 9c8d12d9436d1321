import { formatCountry } from './formatters.js';

export const STATUS_BADGES = {
  onboarding: { label: 'Signing up', tone: 'neutral' },
  active: { label: 'Active', tone: 'accent' },
  completed: { label: 'Completed', tone: 'success' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

export const DELIVERY_PROBLEM_LABELS = {
  notifications_denied: 'Notifications are off',
  exact_alarms_denied: 'Exact alarms are off',
  clock_offset: 'Clock is wrong',
};

export const ROLE_LABELS = { researcher: 'Researcher', admin: 'Admin' };

const AWARD_LABELS = { base: 'Base', bonus: 'Bonus' };

export function formatAwards(awards) {
  return awards.map(award => AWARD_LABELS[award]).join(' + ');
}

export function formatMemberCountries({ role, countryCodes }) {
  if (role === 'admin') return 'All countries';
  return countryCodes.map(formatCountry).sort().join(', ') || 'No countries';
}
