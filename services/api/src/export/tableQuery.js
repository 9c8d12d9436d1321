// An apostrophe is escaped too, so that removing one leading apostrophe always restores the text.
const ESCAPED_FIRST_CHARACTERS_SQL = String.raw`E'=+-@＝＋－＠ \t\r\n'''`;

function buildColumnSql({ name, type, sql = name, isFreeText }) {
  if (type === 'boolean') return `(${sql})::integer`;
  if (type === 'datetime') {
    return `to_char(${sql} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  }
  if (isFreeText) {
    return `CASE WHEN ${sql} <> '' AND strpos(${ESCAPED_FIRST_CHARACTERS_SQL}, left(${sql}, 1)) > 0
      THEN '''' || ${sql} ELSE ${sql} END`;
  }
  return sql;
}

/**
 * Builds the query of a table's CSV file. A column is a Table Schema field with two additions:
 * `sql`, its expression over `table.selectRows` (by default its name), and `isFreeText`.
 */
export function buildTableQuery(db, table, options) {
  return db
    .from(table.selectRows(db, options).as('rows'))
    .select(table.columns.map(column => db.raw(`${buildColumnSql(column)} AS ??`, [column.name])))
    .orderBy(table.sortColumns.map(name => `rows.${name}`));
}
