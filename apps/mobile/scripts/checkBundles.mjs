import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../dist');
const MAX_BUNDLE_BYTES = 4_500_000;
const ENTRY_SOURCE = '/apps/mobile/src/index.js';
const DEV_SOURCE_PATTERN = /^\/apps\/mobile\/(dev|tests)\//;

async function readJson(fileName) {
  return JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

async function checkBundle(bundleName) {
  const { sources } = await readJson(`${bundleName}.map`);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`${bundleName}.map does not list ${ENTRY_SOURCE}`);
  }
  const devSources = sources.filter(source => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`${bundleName} contains development code: ${devSources.join(', ')}`);
  }
  const { size } = await stat(path.join(OUTPUT_DIRECTORY, bundleName));
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`${bundleName} has ${size} bytes, more than the limit of ${MAX_BUNDLE_BYTES}`);
  }
  console.log(`${bundleName}: ${size} bytes, no development code`);
}

const { fileMetadata } = await readJson('metadata.json');
await checkBundle(fileMetadata.ios.bundle);
await checkBundle(fileMetadata.android.bundle);
