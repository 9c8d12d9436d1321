import { createSecretKey } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { parseEmailAddress } from '@nosenote/domain';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 10;
const MAX_PORT = 65_535;
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];
const CONSENT_DIRECTORY = fileURLToPath(new URL('../consent', import.meta.url));
const CONSOLE_DIRECTORY = fileURLToPath(new URL('../../../apps/web/dist', import.meta.url));

/** A fault in the environment. Its message names the variable and never holds a secret. */
export class ConfigError extends Error {}

function readText(env, name) {
  const value = env[name]?.trim();
  if (!value) throw new ConfigError(`${name} is not set`);
  return value;
}

function readUrl(env, name, protocols) {
  const value = readText(env, name);
  if (!URL.canParse(value) || !protocols.includes(new URL(value).protocol)) {
    throw new ConfigError(`${name} must be a URL with the protocol ${protocols.join(' or ')}`);
  }
  return value;
}

function readEmailAddress(env, name) {
  const value = readText(env, name);
  if (!parseEmailAddress(value)) throw new ConfigError(`${name} must be an email address`);
  return value;
}

function readSecretKey(env, name) {
  const value = readText(env, name);
  if (value.length < MIN_SECRET_LENGTH || new Set(value).size < MIN_SECRET_DISTINCT_CHARACTERS) {
    throw new ConfigError(
      `${name} must be at least ${MIN_SECRET_LENGTH} random characters; generate it with "openssl rand -hex 32"`
    );
  }
  // jsonwebtoken verifies about 40 times faster with a KeyObject than with a string.
  return createSecretKey(value, 'utf8');
}

function readPort(env) {
  const port = Number(env.PORT || 3000);
  if (!Number.isInteger(port) || port < 0 || port > MAX_PORT) {
    throw new ConfigError(`PORT ${env.PORT} is not an integer from 0 to ${MAX_PORT}`);
  }
  return port;
}

function readLogLevel(env) {
  const logLevel = env.LOG_LEVEL || 'info';
  if (!LOG_LEVELS.includes(logLevel)) {
    throw new ConfigError(`LOG_LEVEL ${logLevel} is not one of ${LOG_LEVELS.join(', ')}`);
  }
  return logLevel;
}

export function readDatabaseUrl(env) {
  return readUrl(env, 'DATABASE_URL', ['postgres:', 'postgresql:']);
}

export function readAppConfig(env) {
  const config = {
    databaseUrl: readDatabaseUrl(env),
    photoDirectory: readText(env, 'PHOTO_DIRECTORY'),
    accessTokenKey: readSecretKey(env, 'ACCESS_TOKEN_SECRET'),
    hashKey: readSecretKey(env, 'HASH_SECRET'),
    studyOrganisation: readText(env, 'STUDY_ORGANISATION'),
    studyContactEmail: readEmailAddress(env, 'STUDY_CONTACT_EMAIL'),
    consentDirectory: env.CONSENT_DIRECTORY || CONSENT_DIRECTORY,
    consentVersion: env.CONSENT_VERSION || '1',
    consoleDirectory: CONSOLE_DIRECTORY,
    host: env.HOST || '127.0.0.1',
    port: readPort(env),
    trustedProxies: env.TRUSTED_PROXIES || 'loopback',
    logLevel: readLogLevel(env),
    isCookieSecure: true,
  };
  if (config.accessTokenKey.equals(config.hashKey)) {
    throw new ConfigError('HASH_SECRET must differ from ACCESS_TOKEN_SECRET');
  }
  return config;
}

export function readKannelConfig(env) {
  const url = readUrl(env, 'KANNEL_URL', ['http:', 'https:']);
  // fetch rejects such a URL with an error that repeats it, phone number and code included.
  if (new URL(url).username || new URL(url).password) {
    throw new ConfigError(
      'KANNEL_URL must not hold credentials; use KANNEL_USERNAME and KANNEL_PASSWORD'
    );
  }
  return {
    url,
    username: readText(env, 'KANNEL_USERNAME'),
    password: readText(env, 'KANNEL_PASSWORD'),
    sender: readText(env, 'SMS_SENDER'),
  };
}

export function readSmtpConfig(env) {
  return {
    url: readUrl(env, 'SMTP_URL', ['smtp:', 'smtps:']),
    from: readEmailAddress(env, 'MAIL_FROM'),
  };
}
