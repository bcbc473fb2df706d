import * as presentation from '~/global/notifications/presentation';
import * as settings from '~/global/notifications/settings';
import { createSessionThunk } from '~/store/createSessionThunk';

export const requestNotificationPermission = createSessionThunk(settings.requestNotificationPermission);
export const updateNotificationSettings = createSessionThunk(settings.updateNotificationSettings);
export const setVisibleRoute = createSessionThunk(presentation.setVisibleRoute);
