const MAX_IDS_PER_REQUEST = 500;

async function enqueueBatches(session, type, mailIds, payload) {
    for (let start = 0; start < mailIds.length; start += MAX_IDS_PER_REQUEST) {
        const entityIds = mailIds.slice(start, start + MAX_IDS_PER_REQUEST);
        await session.outbox.enqueue({ type, queue: 'mailbox', payload, entityIds });
    }
}

async function getMailStates({ database }, mailIds) {
    const rows = await database.query(
        'SELECT id, folder, isRead, isStarred, deliveredTo FROM mail WHERE id IN (SELECT value FROM json_each(?))',
        [JSON.stringify(mailIds)],
    );
    return rows.map(row => ({ ...row, read: row.isRead === 1, starred: row.isStarred === 1 }));
}

/** Enqueues `assignments`, each `{mailId, field, value}`, with one request for each distinct field and value. */
export async function assignMailFields(session, assignments) {
    const batches = new Map();
    for (const { mailId, field, value } of assignments) {
        const batchKey = `${field}=${value}`;
        if (!batches.has(batchKey)) {
            batches.set(batchKey, { mailIds: [], payload: { [field]: value } });
        }
        batches.get(batchKey).mailIds.push(mailId);
    }
    for (const { mailIds, payload } of batches.values()) {
        await enqueueBatches(session, 'mail.update', mailIds, payload);
    }
}

// A thread mixes received and sent mail. Sent holds only the user's own, and the Inbox and Spam only other people's.
function resolveFolder(folder, { deliveredTo }) {
    if (deliveredTo === null) {
        return ['inbox', 'spam'].includes(folder) ? 'sent' : folder;
    }
    return folder === 'sent' ? 'inbox' : folder;
}

/** Sets `changes` (`folder`, `read`, `starred`) on every device, and returns the assignments that undo it. */
export async function updateMail(session, mailIds, changes) {
    const assignments = [];
    const undoAssignments = [];
    for (const state of await getMailStates(session, mailIds)) {
        for (const [field, requestedValue] of Object.entries(changes)) {
            const value = field === 'folder' ? resolveFolder(requestedValue, state) : requestedValue;
            if (value !== state[field]) {
                assignments.push({ mailId: state.id, field, value });
                undoAssignments.push({ mailId: state.id, field, value: state[field] });
            }
        }
    }
    await assignMailFields(session, assignments);
    return undoAssignments;
}

export function deleteMailPermanently(session, mailIds) {
    return enqueueBatches(session, 'mail.delete', mailIds, {});
}

/** Deletes the mail that this device shows in `folder`, so mail that arrives while the request is queued is kept. */
export async function emptyFolder(session, folder) {
    const rows = await session.database.query('SELECT id FROM mail WHERE folder = ?', [folder]);
    await deleteMailPermanently(
        session,
        rows.map(row => row.id),
    );
}
