const FREE_TEXT_NOTE =
  'So that a spreadsheet cannot run it as a formula, a value that starts with = + - @ (also in fullwidth form), whitespace or an apostrophe has an apostrophe added in front. Remove one leading apostrophe to restore the original.';

function describeColumn({ name, type, format, constraints, description, question, isFreeText }) {
  const field = { name, type, format, description, question, constraints };
  if (isFreeText) return { ...field, description: `${description} ${FREE_TEXT_NOTE}` };
  if (type === 'boolean') return { ...field, trueValues: ['1'], falseValues: ['0'] };
  return field;
}

function describeTable({ name, description, columns, primaryKey, foreignKeys }) {
  return {
    name,
    path: `${name}.csv`,
    profile: 'tabular-data-resource',
    description,
    format: 'csv',
    mediatype: 'text/csv',
    encoding: 'utf-8',
    dialect: { delimiter: ',', quoteChar: '"', doubleQuote: true, lineTerminator: '\n' },
    schema: { fields: columns.map(describeColumn), missingValues: [''], primaryKey, foreignKeys },
  };
}

/** Builds the Frictionless Data Package descriptor, which is also the codebook. */
export function buildDataPackage(tables, createdAt) {
  return {
    profile: 'tabular-data-package',
    name: 'nosenote-export',
    title: 'Nosenote: experience sampling of everyday smells',
    description:
      'The CSV files are UTF-8 with a byte order mark. A missing value is empty, never 0. A field’s "question" is its English wording in the app.',
    created: createdAt.toISOString(),
    resources: tables.map(describeTable),
  };
}
