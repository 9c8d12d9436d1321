import { parseEmailAddress } from '../src/index.js';

test.each([
  'name@example.org',
  '  Name@Example.ORG\n',
  'ｎａｍｅ＠ｅｘａｍｐｌｅ．ｏｒｇ',
  '\u200fname@example.org\u200e',
  'mailto:name@example.org',
  'Full Name <name@example.org>',
])('parses %j', text => {
  expect(parseEmailAddress(text)).toBe('name@example.org');
});

test.each([
  '',
  'name',
  'name@example',
  'name@example..org',
  'first last@example.org',
  'a@example.org, b@example.org',
  'name@example.org\r\nBcc: other@example.org',
  `${'a'.repeat(250)}@example.org`,
])('returns null for %j', text => {
  expect(parseEmailAddress(text)).toBeNull();
});
