/**
 * Each column is `{ header, renderCell(row), type }`, where `type` is `text` (the default),
 * `long-text`, `number` or `actions`.
 */
export function DataTable({ label, columns, rows, getRowKey = row => row.id }) {
  return (
    <div className="table-container" role="group" aria-label={label} tabIndex={0}>
      <table className="data-table" aria-label={label}>
        <thead>
          <tr>
            {columns.map(({ header, type }) => (
              <th key={header} scope="col" data-type={type}>
                <span className={type === 'actions' ? 'visually-hidden' : undefined}>{header}</span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map(row => (
            <tr key={getRowKey(row)}>
              {columns.map(({ header, type = 'text', renderCell }) => (
                <td key={header} data-label={header} data-type={type}>
                  {renderCell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
