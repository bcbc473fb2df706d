/**
 * A record is a small JSON value, addressed by `purpose` and `name`, that syncs between the account's devices under the
 * metadata key. The server sees the purpose and a keyed hash of the name. A change notifies the topic `purpose`.
 */

function getRecordId({ cipher, keyring }, { purpose, name }) {
    return cipher.deriveId(keyring.metadataKey, `${purpose}/${name}`);
}

/** Returns the values of `purpose`, keyed by name: all of them, or only those in `names`. */
export async function getRecords({ database }, purpose, names) {
    const rows = await database.query(
        `SELECT name, value FROM records WHERE purpose = ? ${names ? 'AND name IN (SELECT value FROM json_each(?))' : ''}`,
        names ? [purpose, JSON.stringify(names)] : [purpose],
    );
    return Object.fromEntries(rows.map(row => [row.name, JSON.parse(row.value)]));
}

export async function getRecord(session, purpose, name) {
    const [value] = Object.values(await getRecords(session, purpose, [name]));
    return value ?? null;
}

/** Writes the record on every device. The last write wins. */
export async function setRecord(session, purpose, name, value) {
    const id = getRecordId(session, { purpose, name });
    await session.outbox.enqueue({
        type: 'record.set',
        queue: 'records',
        payload: { id, purpose, name, value },
        entityIds: [id],
        replaceKey: id,
    });
}

/** Stores a record that yields to one which another device has already written. */
export async function addProvisionalRecord(transaction, { purpose, name, value }) {
    await transaction.query('INSERT OR IGNORE INTO records VALUES (?, ?, ?, 1)', [purpose, name, JSON.stringify(value)]);
    transaction.notify(purpose);
    transaction.notify('provisionalRecords');
}

/** Joining a large group adds one record per member, so these have their own queue and delay no `setRecord`. */
export async function enqueueProvisionalRecords(session) {
    const rows = await session.database.query('SELECT purpose, name, value FROM records WHERE isProvisional = 1');
    for (const row of rows) {
        const payload = { ...row, id: getRecordId(session, row), value: JSON.parse(row.value) };
        await session.outbox.enqueue({ type: 'record.create', queue: 'provisionalRecords', payload });
    }
}
