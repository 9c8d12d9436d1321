/** Creates an SMS gateway that records each message in `messages`, newest first. */
export function createFakeSmsGateway({ onSend } = {}) {
  const messages = [];
  async function sendSms({ to, text }) {
    messages.unshift({ to, text });
    onSend?.({ to, text });
  }
  return { messages, sendSms };
}

/** Creates a mail gateway that records each message in `messages`, newest first. */
export function createFakeMailGateway() {
  const messages = [];
  async function sendMail({ to, subject, text, html }) {
    messages.unshift({ to, subject, text, html });
  }
  return { messages, sendMail };
}
