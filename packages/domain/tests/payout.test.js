import { getPayoutState } from '../src/index.js';

const EMAIL_ADDRESS = 'name@example.org';

test.each([
  ['none', 19, [], 'giftcard', EMAIL_ADDRESS],
  ['none', 20, [], 'giftcard', null],
  ['owed', 20, [], 'giftcard', EMAIL_ADDRESS],
  ['sent', 39, ['base'], 'giftcard', EMAIL_ADDRESS],
  ['owed', 40, ['base'], 'giftcard', EMAIL_ADDRESS],
  ['sent', 40, ['base', 'bonus'], 'giftcard', null],
  ['waived', 0, [], 'donate', null],
  ['waived', 40, ['base'], 'donate', EMAIL_ADDRESS],
  ['sent', 20, ['base'], 'donate', EMAIL_ADDRESS],
])(
  'is %s with %i responses, sent awards %j, choice %s, address %s',
  (expected, completedCount, sentAwards, paymentChoice, payoutEmail) => {
    expect(getPayoutState({ completedCount, sentAwards, paymentChoice, payoutEmail })).toBe(
      expected
    );
  }
);
