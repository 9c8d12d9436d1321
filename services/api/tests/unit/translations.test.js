import { readFileSync } from 'node:fs';
import { LANGUAGES, RATING_SCALES } from '@nosenote/domain';
import { PROMPT_TABLE } from '../../src/export/promptTable.js';
import { getTranslator } from '../../src/locales/index.js';

const MAX_UCS2_SMS_LENGTH = 70;

function readJson(relativePath, reviver) {
  return JSON.parse(
    readFileSync(new URL(`../../${relativePath}`, import.meta.url), 'utf8'),
    reviver
  );
}

/** Reads a JSON file with each text replaced by the sorted list of its placeholders. */
function readStructure(relativePath) {
  return readJson(relativePath, (key, value) =>
    typeof value === 'string' ? [...(value.match(/{{.*?}}/g) ?? [])].sort() : value
  );
}

describe.each(LANGUAGES)('%s', language => {
  test.each(['src/locales', 'consent/1'])('has the structure of English in %s', directory => {
    expect(readStructure(`${directory}/${language}.json`)).toEqual(
      readStructure(`${directory}/en.json`)
    );
  });

  test('fits the sign-in code into one SMS', () => {
    const text = getTranslator(language)('sms.signInCode', { code: '012345' });

    expect(text.length).toBeLessThanOrEqual(MAX_UCS2_SMS_LENGTH);
  });
});

describe('the codebook', () => {
  const appTexts = readJson('../../apps/mobile/src/locales/en.json');
  const questions = new Set(PROMPT_TABLE.columns.map(column => column.question).filter(Boolean));

  test.each([...questions])('quotes "%s" from the app', question => {
    expect(JSON.stringify(appTexts)).toContain(JSON.stringify(question));
  });

  test.each(RATING_SCALES)('quotes the app’s ends of the %s scale', scale => {
    const { low, high } = appTexts.scales[scale];

    const column = PROMPT_TABLE.columns.find(({ name }) => name === scale);

    expect(column.description).toContain(`0 ("${low}") to 1 ("${high}")`);
  });
});
