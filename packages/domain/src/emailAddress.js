const MAX_EMAIL_ADDRESS_LENGTH = 254;

// Excludes whitespace and the characters that delimit addresses in a mail header (RFC 5322).
const ATOM = '[^\\s.@,;:<>()[\\]"\\\\]+';
const EMAIL_ADDRESS_PATTERN = new RegExp(`^${ATOM}(\\.${ATOM})*@${ATOM}(\\.${ATOM})+$`);

/**
 * Parses a typed or pasted email address, including the forms `Name <address>` and
 * `mailto:address`. Returns it in lowercase, or null if `text` is not exactly one valid address.
 */
export function parseEmailAddress(text) {
  const emailAddress = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^[^<>@]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/i, '')
    .toLowerCase();
  if (emailAddress.length > MAX_EMAIL_ADDRESS_LENGTH || /\p{Cc}/u.test(emailAddress)) {
    return null;
  }
  return EMAIL_ADDRESS_PATTERN.test(emailAddress) ? emailAddress : null;
}
