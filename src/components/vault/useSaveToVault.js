import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useFileErrorSnackbar } from '~/components/files/useFileErrorSnackbar';
import { useSnackbar } from '~/hooks/useSnackbar';
import { saveToVault } from '~/store/actions/vault';

/** Returns a function that copies a file reference into the vault. SaveToVaultPrompt asks for a locked vault's password. */
export function useSaveToVault() {
    const { t } = useTranslation('vault');
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const showSnackbar = useSnackbar();
    const showError = useFileErrorSnackbar();

    function handleStatus(status) {
        if (status === 'unlocked') {
            showSnackbar({ message: t('saveToVault.saved') });
        } else if (status === 'syncing') {
            showSnackbar({ message: t('saveToVault.syncing') });
        } else if (status === 'uninitialized') {
            navigation.navigate('VaultSetup');
        }
    }

    return reference => dispatch(saveToVault(reference)).then(handleStatus, showError);
}
