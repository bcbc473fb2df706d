import { aliasesRoutes } from './aliasesRoutes';
import { billingRoutes } from './billingRoutes';
import { chatRoutes } from './chatRoutes';
import { composeRoutes } from './composeRoutes';
import { contactsRoutes } from './contactsRoutes';
import { exportRoutes } from './exportRoutes';
import { groupsRoutes } from './groupsRoutes';
import { mailRoutes } from './mailRoutes';
import { mediaRoutes } from './mediaRoutes';
import { messageRoutes } from './messageRoutes';
import { notificationsRoutes } from './notificationsRoutes';
import { securityRoutes } from './securityRoutes';
import { settingsRoutes } from './settingsRoutes';
import { vaultRoutes } from './vaultRoutes';

/**
 * @typedef {object} AreaRoutes
 * @property {object[]} [screens] Props of the area's screens in the signed-in stack.
 * @property {{name: string, component: Function, useBadgeCount?: Function}} [tab]
 * @property {(url: string) => ?{name: string, params: object}} [resolveLink] Returns the screen that opens `url`, or null.
 * @property {Function} [Root] A component that stays mounted while the user is signed in.
 */

/** @type {AreaRoutes[]} Tabs appear in this order. */
const areas = [
    mailRoutes,
    chatRoutes,
    aliasesRoutes,
    vaultRoutes,
    messageRoutes,
    composeRoutes,
    contactsRoutes,
    groupsRoutes,
    mediaRoutes,
    notificationsRoutes,
    settingsRoutes,
    securityRoutes,
    billingRoutes,
    exportRoutes,
];

export const stackScreens = areas.flatMap(area => area.screens ?? []);
export const tabs = areas.flatMap(area => area.tab ?? []);
export const rootComponents = areas.flatMap(area => area.Root ?? []);

export function resolveLink(url) {
    return areas.map(area => area.resolveLink?.(url)).find(Boolean) ?? null;
}
