import * as images from '~/global/message/images';
import * as unsubscribe from '~/global/message/unsubscribe';
import { createSessionThunk } from '~/store/createSessionThunk';

export const loadRemoteImages = createSessionThunk(images.loadRemoteImages);
export const loadInlineImages = createSessionThunk(images.loadInlineImages);
export const requestUnsubscribe = createSessionThunk(unsubscribe.requestUnsubscribe);
