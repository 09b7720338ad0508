/** For a query that always returns one row, such as `INSERT ... RETURNING`. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected one row, but the query returned none');
  return row;
}
