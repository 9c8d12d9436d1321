import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailGateway } from '../../src/gateways/smtpMailGateway.js';
import { createPayee, PAYOUT_EMAIL, postGiftCard } from '../support/payouts.js';
import { signInTeamMember } from '../support/teamMembers.js';
import { setUpTestApi } from '../support/testApi.js';

const UNKNOWN_RECIPIENT = 'unknown@mail.example';
const receivedMails = [];

const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth({ username, password }, session, callback) {
    const isValid = username === 'study' && password === 'p@ss';
    callback(isValid ? null : new Error('Invalid credentials'), { user: username });
  },
  onRcptTo({ address }, session, callback) {
    callback(address === UNKNOWN_RECIPIENT ? new Error(`No mailbox for ${address}`) : null);
  },
  async onData(stream, session, callback) {
    receivedMails.push(await simpleParser(stream));
    callback();
  },
});

async function createMailGateway() {
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return createSmtpMailGateway({
    url: `smtp://study:p%40ss@127.0.0.1:${smtpServer.server.address().port}`,
    from: 'Nosenote <cards@lab.example>',
  });
}

const api = setUpTestApi({ createMailGateway });

beforeEach(() => {
  receivedMails.splice(0);
});

afterAll(() => new Promise(resolve => smtpServer.close(resolve)));

async function payParticipant(participantFields, giftCardFields) {
  const participant = await createPayee(api, participantFields);
  return postGiftCard(await signInTeamMember(api), participant, giftCardFields);
}

test('delivers a gift card to the SMTP server', async () => {
  await payParticipant({}, { giftCardCode: 'ABCD-1234' });

  expect(receivedMails).toMatchObject([
    {
      from: { value: [{ name: 'Nosenote', address: 'cards@lab.example' }] },
      to: { text: PAYOUT_EMAIL },
      subject: 'Your Nosenote gift card',
      text: expect.stringContaining('€20\n\nGift card code\nABCD-1234'),
      html: expect.stringContaining('>ABCD-1234<'),
    },
  ]);
});

test('delivers an Arabic mail from right to left', async () => {
  await payParticipant({ language: 'ar' });

  expect(receivedMails).toMatchObject([
    { subject: 'بطاقة هديتك من Nosenote', html: expect.stringContaining('lang="ar" dir="rtl"') },
  ]);
});

test('delivers markup in a code as text', async () => {
  await payParticipant({}, { giftCardCode: '<img src="x">&amp;' });

  const [{ html, text }] = receivedMails;
  expect(html).toContain('&lt;img src=&quot;x&quot;&gt;&amp;amp;');
  expect(html).not.toContain('<img');
  expect(text).toContain('<img src="x">&amp;');
});

test('returns 502 with the reply code when the server rejects the recipient', async () => {
  const result = await payParticipant({ payoutEmail: UNKNOWN_RECIPIENT });

  expect(result.status).toBe(502);
  expect(result.body.message).toContain('reply code 550');
});

test('logs a rejection without the email address', async () => {
  await payParticipant({ payoutEmail: UNKNOWN_RECIPIENT });

  expect(api.logLines.join()).toContain('SMTP failed');
  expect(api.logLines.join()).not.toContain(UNKNOWN_RECIPIENT);
});
