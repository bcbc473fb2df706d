const MAX_REFERENCE_COUNT = 50;

/**
 * Returns the thread of a new message. Messages share a thread if their Message-ID, In-Reply-To or References overlap,
 * whichever arrives first; a message that links two threads merges them.
 */
export async function assignThread(transaction, mailId, { messageId, inReplyTo, references }) {
    const messageIds = JSON.stringify([messageId, inReplyTo, ...references.slice(-MAX_REFERENCE_COUNT)].filter(Boolean));
    const threads = await transaction.query(
        'SELECT DISTINCT threadId FROM mailThreads WHERE messageId IN (SELECT value FROM json_each(?))',
        [messageIds],
    );
    const [threadId = mailId, ...mergedThreadIds] = threads.map(thread => thread.threadId);
    for (const mergedThreadId of mergedThreadIds) {
        await transaction.query('UPDATE mailThreads SET threadId = ? WHERE threadId = ?', [threadId, mergedThreadId]);
        await transaction.query('UPDATE mail SET threadId = ? WHERE threadId = ?', [threadId, mergedThreadId]);
    }
    await transaction.query('INSERT OR IGNORE INTO mailThreads SELECT value, ? FROM json_each(?)', [threadId, messageIds]);
    return threadId;
}
