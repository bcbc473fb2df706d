import * as temporaryFiles from '~/global/files/temporaryFiles';
import * as albumDraft from '~/global/media/albumDraft';
import * as attachments from '~/global/media/attachments';
import * as captureNotices from '~/global/media/captureNotices';
import * as downloads from '~/global/media/downloads';
import * as timers from '~/global/media/timers';
import * as viewOnce from '~/global/media/viewOnce';
import * as voiceRecorder from '~/global/media/voiceRecorder';
import { createSessionThunk } from '~/store/createSessionThunk';

export const adoptTemporaryFile = createSessionThunk(temporaryFiles.adoptTemporaryFile);
export const createAlbumDraft = createSessionThunk(albumDraft.createAlbumDraft);
export const createVoiceRecorder = createSessionThunk(voiceRecorder.createVoiceRecorder);
export const createAttachment = createSessionThunk(attachments.createAttachment);
export const sendAttachments = createSessionThunk(attachments.sendAttachments);
export const downloadMessageMedia = createSessionThunk(downloads.downloadMessageMedia);
export const setChatTimer = createSessionThunk(timers.setChatTimer);
export const openViewOncePhoto = createSessionThunk(viewOnce.openViewOncePhoto);
export const reportCapture = createSessionThunk(captureNotices.reportCapture);
