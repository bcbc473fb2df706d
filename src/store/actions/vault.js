import * as changes from '~/global/vault/changes';
import * as imports from '~/global/vault/imports';
import * as locking from '~/global/vault/locking';
import * as noteEditor from '~/global/vault/noteEditor';
import * as passwords from '~/global/vault/passwords';

import { createSessionThunk } from '../createSessionThunk';

export const createVault = createSessionThunk(passwords.createVault);
export const unlockVault = createSessionThunk(passwords.unlockVault);
export const changeVaultPassword = createSessionThunk(passwords.changeVaultPassword);
export const eraseVault = createSessionThunk(passwords.eraseVault);
export const lockVault = createSessionThunk(locking.lockVault);
export const openNoteEditor = createSessionThunk(noteEditor.openNoteEditor);
export const renameVaultItem = createSessionThunk(changes.renameVaultItem);
export const removeVaultItem = createSessionThunk(changes.removeVaultItem);
export const retryVaultItem = createSessionThunk(changes.retryVaultItem);
export const importPickedFiles = createSessionThunk(imports.importPickedFiles);
export const saveToVault = createSessionThunk(imports.saveToVault);
export const completeSaveToVault = createSessionThunk(imports.completeSaveToVault);
export const cancelSaveToVault = createSessionThunk(imports.cancelSaveToVault);
