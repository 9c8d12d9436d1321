import { createTransport } from 'nodemailer';

const TIMEOUTS_MS = {
  dnsTimeout: 10_000,
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 30_000,
};

/** Creates a client for the SMTP server at `url` (`smtp://` or `smtps://`, with credentials). */
export function createSmtpMailGateway({ url, from }) {
  const transport = createTransport({ url, ...TIMEOUTS_MS }, { from });

  async function sendMail({ to, subject, text, html }) {
    try {
      await transport.sendMail({ to, subject, text, html });
    } catch (error) {
      // nodemailer's message quotes the server's reply, which can repeat the recipient's address.
      const { code, command, responseCode = 'none' } = error;
      throw new Error(`SMTP failed with ${code} at ${command}, reply code ${responseCode}`);
    }
  }

  return { sendMail };
}
