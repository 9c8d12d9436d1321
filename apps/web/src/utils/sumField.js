export function sumField(rows, fieldName) {
  let total = 0;
  for (const row of rows) total += row[fieldName];
  return total;
}
