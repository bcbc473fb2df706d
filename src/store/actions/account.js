import * as deletion from '~/global/account/deletion';
import { createSessionThunk } from '~/store/createSessionThunk';

export const deleteAccount = createSessionThunk(deletion.deleteAccount);
