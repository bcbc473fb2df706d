export const CONTACT_TOPIC = 'contacts';
export const CONTACT_QUEUE = 'contacts';

/**
 * Defines a synced table with one row per address, such as the contacts or the block list.
 *
 * @param {object} list
 * @param {string} list.tableName
 * @param {string[]} list.columnNames
 * @param {string} list.purpose With the address, it determines a row's id, so two devices that add one address make one row.
 * @param {(session: object, entity: object) => object} list.readEntity Returns the row for a server entity.
 * @param {{type: string, send: (session: object, row: object) => Promise}} list.save The outbox entry type and its request.
 * @param {{type: string, send: (session: object, row: object) => Promise}} list.remove
 */
export function defineAddressList({ tableName, columnNames, purpose, readEntity, save, remove }) {
    async function enqueueChange(session, type, fields) {
        const address = fields.address.toLowerCase();
        const id = session.cipher.deriveId(session.keyring.metadataKey, `${purpose}/${address}`);
        const payload = { ...fields, id, address };
        await session.outbox.enqueue({ type, queue: CONTACT_QUEUE, payload, entityIds: [id], replaceKey: id });
    }

    async function storeRow(transaction, row) {
        const values = columnNames.map(columnName => row[columnName]);
        const placeholders = columnNames.map(() => '?');
        await transaction.query(`INSERT OR REPLACE INTO ${tableName} (${columnNames}) VALUES (${placeholders})`, values);
        transaction.notify(CONTACT_TOPIC);
    }

    async function deleteRow(transaction, id) {
        await transaction.query(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
        transaction.notify(CONTACT_TOPIC);
    }

    function applyChange(session, transaction, { entityId, entity }) {
        return entity ? storeRow(transaction, readEntity(session, entity)) : deleteRow(transaction, entityId);
    }

    return {
        saveEntry: (session, fields) => enqueueChange(session, save.type, fields),
        removeEntry: (session, address) => enqueueChange(session, remove.type, { address }),
        applyChange,
        outboxHandlers: {
            [save.type]: {
                apply: (session, transaction, { payload }) => storeRow(transaction, payload),
                send: (session, { payload }) => save.send(session, payload),
            },
            [remove.type]: {
                apply: (session, transaction, { payload }) => deleteRow(transaction, payload.id),
                send: (session, { payload }) => remove.send(session, payload),
            },
        },
    };
}
