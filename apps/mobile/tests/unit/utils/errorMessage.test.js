import { createI18n } from '../../../src/locales';
import { getErrorMessage } from '../../../src/utils/errorMessage';

const { t } = createI18n('en');

test.each([
  ['invalid_code', /^That code isn’t right/],
  ['invalid_refresh_token', /^Your sign-in has expired/],
  ['code_of_a_newer_server', /^Something went wrong/],
  [undefined, /^Something went wrong/],
])('translates the code %s', (code, expectedMessage) => {
  expect(getErrorMessage(t, { code })).toMatch(expectedMessage);
});
