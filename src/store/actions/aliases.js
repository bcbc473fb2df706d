import * as aliases from '~/global/aliases/aliases';
import { createSessionThunk } from '~/store/createSessionThunk';

export const createAliasId = createSessionThunk(session => session.cipher.createId());
export const createAlias = createSessionThunk(aliases.createAlias);
export const setAliasLabel = createSessionThunk(aliases.setAliasLabel);
export const setAliasActive = createSessionThunk(aliases.setAliasActive);
export const setAliasAutoDisable = createSessionThunk(aliases.setAliasAutoDisable);
export const deleteAlias = createSessionThunk(aliases.deleteAlias);
export const restoreAliasState = createSessionThunk(aliases.restoreAliasState);
