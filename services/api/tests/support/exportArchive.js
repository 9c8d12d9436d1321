import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';

/** Parses an export into `files` (name to Buffer) and `tables` (CSV name to rows of strings). */
export function parseExportArchive(zipBytes) {
  const files = {};
  const tables = {};
  for (const [name, bytes] of Object.entries(unzipSync(new Uint8Array(zipBytes)))) {
    files[name] = Buffer.from(bytes);
    if (name.endsWith('.csv')) tables[name] = parse(files[name], { bom: true, columns: true });
  }
  return { files, tables };
}
