const REQUEST_TIMEOUT_MS = 10_000;
const ACCEPTED_STATUS = 202;
const UCS2_CODING = '2';

/** Creates a client for Kannel's `sendsms` HTTP interface, served by the smsbox at `url`. */
export function createKannelSmsGateway({ url, username, password, sender }) {
  async function sendSms({ to, text }) {
    const requestUrl = new URL('/cgi-bin/sendsms', url);
    // Without `charset` and `coding`, Kannel corrupts non-Latin text and still answers 202.
    requestUrl.search = new URLSearchParams({
      username,
      password,
      from: sender,
      to,
      text,
      charset: 'UTF-8',
      coding: UCS2_CODING,
    });
    const response = await fetch(requestUrl, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    // The body can repeat the phone number, so it stays out of the error.
    await response.body?.cancel();
    if (response.status !== ACCEPTED_STATUS) {
      throw new Error(
        `Kannel answered with status ${response.status}, expected ${ACCEPTED_STATUS}`
      );
    }
  }

  return { sendSms };
}
