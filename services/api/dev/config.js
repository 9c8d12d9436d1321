import { fileURLToPath } from 'node:url';
import { readAppConfig } from '../src/config.js';

const DEV_ENVIRONMENT = {
  DATABASE_URL: 'postgres://postgres@localhost:5432/nosenote_dev',
  PHOTO_DIRECTORY: fileURLToPath(new URL('../.data/photos', import.meta.url)),
  ACCESS_TOKEN_SECRET: 'development-only-access-token-secret-0123456789',
  HASH_SECRET: 'development-only-keyed-hash-secret-0123456789',
  STUDY_ORGANISATION: 'The Nosenote study team',
  STUDY_CONTACT_EMAIL: 'team@nosenote.example',
  LOG_LEVEL: 'warn',
};

/** Reads the configuration with a development default for each variable that is not set. */
export function readDevConfig(overrides = {}) {
  const config = readAppConfig({ ...DEV_ENVIRONMENT, ...process.env, ...overrides });
  return { ...config, isCookieSecure: false };
}
