import * as images from '~/global/message/images';
import { createSessionThunk } from '~/store/createSessionThunk';

export const loadRemoteImages = createSessionThunk(images.loadRemoteImages);
export const loadInlineImages = createSessionThunk(images.loadInlineImages);
