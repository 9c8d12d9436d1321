import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { DEFAULT_LANGUAGE, formatMoney } from '@nosenote/domain';
import { ConfigError } from '../config.js';
import { interpolateText } from '../locales/index.js';

/** Reads each `<version>/<language>.json` into `{ [version]: { [language]: sections } }`. */
export async function loadConsentStatements({ consentDirectory, consentVersion }) {
  const statements = {};
  for (const filePath of await readdir(consentDirectory, { recursive: true })) {
    const { dir: version, name: language, ext } = path.parse(filePath);
    if (ext !== '.json') continue;
    const json = await readFile(path.join(consentDirectory, filePath), 'utf8');
    statements[version] = { ...statements[version], [language]: JSON.parse(json).sections };
  }
  if (!statements[consentVersion]?.[DEFAULT_LANGUAGE]) {
    throw new ConfigError(
      `CONSENT_VERSION ${consentVersion} has no ${DEFAULT_LANGUAGE}.json in ${consentDirectory}`
    );
  }
  return statements;
}

/**
 * Returns the statement that `participant` accepted, or the current one before consent. It is in
 * `requestedLanguage` if that version has the translation, and otherwise in English.
 */
export function buildConsentStatement(
  { config, consentStatements },
  participant,
  requestedLanguage
) {
  const version = participant.consentVersion ?? config.consentVersion;
  const translations = consentStatements[version];
  const language = requestedLanguage in translations ? requestedLanguage : DEFAULT_LANGUAGE;
  const values = {
    organisation: config.studyOrganisation,
    contactEmail: config.studyContactEmail,
    baseAmount: formatMoney(participant.baseAmount, participant.currency, language),
    bonusAmount: formatMoney(participant.bonusAmount, participant.currency, language),
  };
  const sections = translations[language].map(({ title, body }) => ({
    title,
    body: interpolateText(body, values),
  }));
  return { version, language, sections };
}
