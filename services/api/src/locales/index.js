import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_LANGUAGE } from '@nosenote/domain';
import i18next from 'i18next';

function loadResources() {
  const directoryUrl = new URL('.', import.meta.url);
  const resources = {};
  for (const fileName of readdirSync(directoryUrl)) {
    const { name: language, ext } = path.parse(fileName);
    if (ext !== '.json') continue;
    const json = readFileSync(new URL(fileName, directoryUrl), 'utf8');
    resources[language] = { translation: JSON.parse(json) };
  }
  return resources;
}

const i18n = i18next.createInstance();
await i18n.init({
  resources: loadResources(),
  fallbackLng: DEFAULT_LANGUAGE,
  // Translations are plain text. Code that builds HTML escapes the whole result.
  interpolation: { escapeValue: false },
});

export function getTranslator(language) {
  return i18n.getFixedT(language);
}

/** Replaces each `{{name}}` in `template` with `values[name]`. */
export function interpolateText(template, values) {
  return template.replace(/{{(\w+)}}/g, (placeholder, name) => values[name] ?? placeholder);
}
