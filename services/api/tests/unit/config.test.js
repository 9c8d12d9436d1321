import { readAppConfig, readKannelConfig, readSmtpConfig } from '../../src/config.js';
import { PRODUCTION_ENVIRONMENT } from '../support/productionEnvironment.js';

function readConfig(overrides) {
  const env = { ...PRODUCTION_ENVIRONMENT, ...overrides };
  return { ...readAppConfig(env), kannel: readKannelConfig(env), smtp: readSmtpConfig(env) };
}

test('has safe defaults', () => {
  expect(readConfig()).toMatchObject({
    host: '127.0.0.1',
    trustedProxies: 'loopback',
    isCookieSecure: true,
  });
});

test.each(Object.keys(PRODUCTION_ENVIRONMENT))('names %s when it is missing', name => {
  expect(() => readConfig({ [name]: '' })).toThrow(`${name} is not set`);
});

test.each([
  ['ACCESS_TOKEN_SECRET', 'too-short'],
  ['ACCESS_TOKEN_SECRET', 'a'.repeat(64)],
  ['HASH_SECRET', PRODUCTION_ENVIRONMENT.ACCESS_TOKEN_SECRET],
  ['DATABASE_URL', 'mysql://localhost/nosenote'],
  ['KANNEL_URL', 'http://user:password@127.0.0.1:13013'],
  ['SMTP_URL', 'localhost'],
  ['STUDY_CONTACT_EMAIL', 'team'],
  ['PORT', 'http'],
  ['LOG_LEVEL', 'verbose'],
])('names %s when it is %s', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(name);
});
