import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useFileErrorSnackbar } from '~/components/files/useFileErrorSnackbar';
import Header from '~/components/Header';
import VaultSetupForm from '~/components/vault/VaultSetupForm';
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
        await dispatch(completeSaveToVault()).then(() => showSnackbar({ message: t('saveToVault.saved') }), showError);
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    }

    return <VaultSetupForm header={<Header title={t('saveToVault.title')} />} onCreated={saveFile} />;
}
