import { FORMER_GROUP_NAME_TOPIC } from '~/global/conversations/topics';
import { getRecords, setRecord } from '~/global/records/records';
import { createSerialTask } from '~/global/serialTask';

/**
 * A former member receives no group profile, so their other devices get the name from a record. The highest
 * `profileVersion` wins, because a device that was offline can have missed a rename.
 */
export async function saveFormerGroupNames(session) {
    const groups = await session.database.query(
        "SELECT id, groupName, profileVersion FROM conversations WHERE state != 'active' AND groupName IS NOT NULL",
    );
    const recordsById = await getRecords(session, FORMER_GROUP_NAME_TOPIC);
    for (const { id, groupName, profileVersion } of groups) {
        if (!recordsById[id] || profileVersion > recordsById[id].profileVersion) {
            await setRecord(session, FORMER_GROUP_NAME_TOPIC, id, { groupName, profileVersion });
        }
    }
}

export function startSavingFormerGroupNames(session) {
    const saveTask = createSerialTask(session, () => saveFormerGroupNames(session));
    session.events.on('sync:completed', saveTask.schedule);
}
