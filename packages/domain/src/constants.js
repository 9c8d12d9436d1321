export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const MINUTES_PER_HOUR = 60;

export const PROMPTS_PER_DAY = 4;
export const MIN_PROMPT_GAP_MINUTES = 45;
export const OPEN_WINDOW_MINUTES = 15;
export const SUBMIT_WINDOW_MINUTES = 10;
export const PLAN_HORIZON_HOURS = 48;
export const MIN_WAKING_HOURS = 8;
export const MAX_WAKING_HOURS = 18;
export const MAX_ACTIVE_DAYS = 20;
export const MAX_CLOCK_OFFSET_MINUTES = 5;

export const BASE_AWARD_RESPONSE_COUNT = 20;
export const TARGET_RESPONSE_COUNT = 40;

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_RESEND_INTERVAL_SECONDS = 30;

export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_SUBJECT_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_PHOTO_EDGE_PIXELS = 1600;
export const MAX_GIFT_CARD_CODE_LENGTH = 200;
export const MIN_PASSWORD_LENGTH = 12;

/** Every API reply has this header, which distinguishes it from a captive portal's or a proxy's. */
export const API_VERSION_HEADER = 'nosenote-api-version';

export const PARTICIPANT_STATUSES = ['onboarding', 'active', 'completed', 'withdrawn'];
export const PROMPT_STATES = ['scheduled', 'open', 'answered', 'expired', 'cancelled'];
export const PAYMENT_CHOICES = ['giftcard', 'donate'];
export const PAYOUT_STATES = ['none', 'owed', 'sent', 'waived'];
export const AWARDS = ['base', 'bonus'];
export const TEAM_ROLES = ['admin', 'researcher'];
export const RATING_SCALES = ['pleasantness', 'intensity', 'familiarity'];
export const PLACE_TYPES = ['home', 'work', 'transport', 'outdoors', 'shop', 'other'];
export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'night'];
export const SMELL_CATEGORIES = [
  'food',
  'drink',
  'body',
  'perfume',
  'cleaning',
  'nature',
  'animal',
  'smoke',
  'traffic',
  'waste',
  'material',
  'other',
];
export const PHOTO_MISSING_REASONS = [
  'permission_denied',
  'camera_unavailable',
  'file_missing',
  'upload_rejected',
];
