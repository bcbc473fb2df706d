import * as actions from '~/global/mail/actions';
import * as mailList from '~/global/mail/mailList';
import { createSessionThunk } from '~/store/createSessionThunk';

export const updateMail = createSessionThunk(actions.updateMail);
export const assignMailFields = createSessionThunk(actions.assignMailFields);
export const deleteMailPermanently = createSessionThunk(actions.deleteMailPermanently);
export const emptyFolder = createSessionThunk(actions.emptyFolder);
export const getListedMailIds = createSessionThunk(mailList.getListedMailIds);
export const getMailFolders = createSessionThunk(mailList.getMailFolders);
