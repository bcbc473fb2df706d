import { getAliases } from '~/global/aliases/aliases';

import { writeTextFile } from './textFile';

// Excel reads a CSV file as UTF-8 only if it starts with this.
const BYTE_ORDER_MARK = '\ufeff';
const COLUMN_NAMES = ['address', 'label', 'state', 'receivedCount', 'createdAt'];
const FORMULA_PREFIX = /^\s*[=+\-@＝＋－＠]/;

/** A leading apostrophe stops a spreadsheet from evaluating `value` as a formula. */
function formatCell(value) {
    const text = FORMULA_PREFIX.test(value) ? `'${value}` : String(value);
    return `"${text.replaceAll('"', '""')}"`;
}

export function formatCsvRow(values) {
    return `${values.map(formatCell).join(',')}\r\n`;
}

export async function exportAliases(session, { signal }) {
    const rows = (await getAliases(session)).map(alias => COLUMN_NAMES.map(columnName => alias[columnName]));
    const text = rows.length === 0 ? '' : BYTE_ORDER_MARK + [COLUMN_NAMES, ...rows].map(formatCsvRow).join('');
    const description = { fileName: 'letterlock-aliases.csv', contentType: 'text/csv', signal };
    return { files: [await writeTextFile(session, description, writeText => writeText(text))], skippedCount: 0 };
}
