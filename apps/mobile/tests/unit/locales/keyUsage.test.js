import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getTexts, removePluralSuffix } from '../../support/translations';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../../../../..');

function readSource(directory) {
  const absoluteDirectory = path.join(REPOSITORY_DIRECTORY, directory);
  return readdirSync(absoluteDirectory, { recursive: true })
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName => readFileSync(path.join(absoluteDirectory, fileName), 'utf8'))
    .join('\n');
}

const keys = [...new Set(Object.keys(getTexts('en')).map(removePluralSuffix))];
const appSource = readSource('apps/mobile/src');
// The value of a template's variable, such as an error code or a category, can come from these.
const sourceWords = new Set(
  [
    'apps/mobile/src',
    'packages/domain/src',
    'packages/http-client/src',
    'services/api/src',
  ].flatMap(directory => readSource(directory).match(/\w+/g))
);

/** Lists the strings that are passed to t() or start with a section's name, templates included. */
function listKeyReferences() {
  const sections = [...new Set(keys.map(key => key.split('.')[0]))];
  const pattern = new RegExp(
    `\\bt\\(\\s*['\`](.+?)['\`]|['\`]((?:${sections.join('|')})\\..+?)['\`]`,
    'g'
  );
  return [...appSource.matchAll(pattern)].map(match => match[1] ?? match[2]);
}

function matchesKey(reference, key) {
  const pattern = reference.replace(/\${.*?}/g, '(\\w+)').replaceAll('.', '\\.');
  const match = key.match(`^${pattern}$`);
  return match !== null && match.slice(1).every(segment => sourceWords.has(segment));
}

const references = listKeyReferences();

test('every key that the source refers to exists', () => {
  expect(references.filter(reference => !keys.some(key => matchesKey(reference, key)))).toEqual([]);
});

test('every key is used', () => {
  expect(keys.filter(key => !references.some(reference => matchesKey(reference, key)))).toEqual([]);
});
