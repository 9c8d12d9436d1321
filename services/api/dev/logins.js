export const TEAM_LOGINS = [
  { email: 'admin@nosenote.example', password: 'nosenote-admin', role: 'admin', countryCodes: [] },
  {
    email: 'researcher@nosenote.example',
    password: 'nosenote-researcher',
    role: 'researcher',
    countryCodes: ['DE', 'GB'],
  },
];

export const PARTICIPANT_LOGINS = [
  { phoneE164: '+12025550100', responseCount: 0, description: '0 responses: the first day' },
  {
    phoneE164: '+12025550119',
    responseCount: 19,
    description: '19 responses: one before the base payment',
  },
  {
    phoneE164: '+12025550139',
    responseCount: 39,
    description: '39 responses: one before the bonus',
  },
  {
    phoneE164: '+12025550140',
    responseCount: 40,
    description: '40 responses: completed, with the summary',
  },
];
