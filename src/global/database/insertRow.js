/** Inserts `row` into `tableName`. The table name and the keys of `row` are SQL identifiers, so they must be literals. */
export function insertRow(transaction, tableName, row) {
    const columns = Object.keys(row);
    const placeholders = columns.map(() => '?');
    return transaction.query(`INSERT INTO ${tableName} (${columns}) VALUES (${placeholders})`, Object.values(row));
}
