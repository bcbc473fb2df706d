import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import TextPromptDialog from '~/components/TextPromptDialog';
import { useSnackbar } from '~/hooks/useSnackbar';
import { cancelSaveToVault, completeSaveToVault } from '~/store/actions/vault';
import { useGetFileNameAwaitingPasswordQuery, useGetVaultStatusQuery } from '~/store/queries/vault';

/** Asks for the vault password, over any screen, while a file waits to be saved to the locked vault. */
export default function SaveToVaultPrompt() {
    const { t } = useTranslation('vault');
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const { data: fileName } = useGetFileNameAwaitingPasswordQuery();
    const { data: status } = useGetVaultStatusQuery(undefined, { skip: !fileName });

    async function saveFile(password) {
        if (await dispatch(completeSaveToVault(password))) {
            showSnackbar({ message: t('saveToVault.saved') });
        }
    }

    return (
        <TextPromptDialog
            isPassword
            isVisible={Boolean(fileName) && status === 'locked'}
            area="vault"
            title={t('saveToVault.title')}
            message={t('saveToVault.message', { fileName })}
            label={t('password')}
            autoComplete="off"
            onSubmit={saveFile}
            onClose={() => dispatch(cancelSaveToVault())}
        />
    );
}
