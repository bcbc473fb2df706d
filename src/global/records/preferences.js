import { getRecords, setRecord } from './records';

export const PREFERENCE_TOPIC = 'preference';

export const DEFAULT_PREFERENCES = {
    displayName: '',
    signature: '',
    themeMode: 'system',
    accent: 'teal',
    sendReadReceipts: true,
    sendTypingIndicator: true,
    notificationContent: 'none',
};

export async function getPreferences(session) {
    return { ...DEFAULT_PREFERENCES, ...(await getRecords(session, PREFERENCE_TOPIC)) };
}

/** Each preference is its own record, so devices that change different preferences keep both changes. */
export function setPreference(session, name, value) {
    return setRecord(session, PREFERENCE_TOPIC, name, value);
}
