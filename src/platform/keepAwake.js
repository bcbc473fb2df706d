import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** The screen stays on until every activated tag is deactivated. */
export const keepAwake = {
    activate: tag => activateKeepAwakeAsync(tag),
    deactivate: tag => deactivateKeepAwake(tag),
};
