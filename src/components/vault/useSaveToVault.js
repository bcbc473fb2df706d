import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useFileErrorSnackbar } from '~/components/files/useFileErrorSnackbar';
import { getTabRoute } from '~/global/tabRoute';
import { useSnackbar } from '~/hooks/useSnackbar';
import { saveToVault } from '~/store/actions/vault';

/** Returns a function that copies a file reference into the vault. SaveToVaultPrompt asks for a locked vault's password. */
export function useSaveToVault() {
    const { t } = useTranslation('vault');
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const showSnackbar = useSnackbar();
    const showError = useFileErrorSnackbar();

    function reportStatus(status) {
        if (status === 'unlocked') {
            showSnackbar({ message: t('saveToVault.saved') });
        } else if (status !== 'locked') {
            const openVault = () => navigation.navigate(...getTabRoute('Vault'));
            showSnackbar({
                message: t(`saveToVault.${status}`),
                actionLabel: t('saveToVault.openVault'),
                onAction: openVault,
            });
        }
    }

    return reference => dispatch(saveToVault(reference)).then(reportStatus, showError);
}
