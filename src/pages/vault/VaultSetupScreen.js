import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useFileErrorSnackbar } from '~/components/files/useFileErrorSnackbar';
import Header from '~/components/Header';
import VaultSetupForm from '~/components/vault/VaultSetupForm';
import { goBackIfFocused } from '~/global/focusedNavigation';
import { useSnackbar } from '~/hooks/useSnackbar';
import { cancelSaveToVault, completeSaveToVault } from '~/store/actions/vault';

/** Creates the vault for a file that waits to be saved to it, then returns to that file. */
export default function VaultSetupScreen({ navigation }) {
    const { t } = useTranslation('vault');
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const showError = useFileErrorSnackbar();

    useEffect(() => navigation.addListener('beforeRemove', () => dispatch(cancelSaveToVault())), [dispatch, navigation]);

    async function saveFile() {
        if (await dispatch(completeSaveToVault()).catch(showError)) {
            showSnackbar({ message: t('saveToVault.saved') });
        }
        goBackIfFocused(navigation);
    }

    return <VaultSetupForm header={<Header title={t('saveToVault.title')} />} onCreated={saveFile} />;
}
