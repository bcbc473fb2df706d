import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import TextPromptDialog from '~/components/TextPromptDialog';
import { useDisclosure } from '~/hooks/useDisclosure';
import { unlockVault } from '~/store/actions/vault';

import ExportCard from './ExportCard';

export default function LockedVaultCard({ onUnlock }) {
    const { t } = useTranslation('vault');
    const dispatch = useDispatch();
    const dialog = useDisclosure();

    async function submitPassword(password) {
        await dispatch(unlockVault(password));
        onUnlock();
    }

    return (
        <>
            <ExportCard category="vault" actionLabel={t('locked.unlock')} onAction={dialog.open} />
            <TextPromptDialog
                isPassword
                isVisible={dialog.isVisible}
                onClose={dialog.close}
                area="vault"
                title={t('locked.title')}
                label={t('password')}
                autoComplete="off"
                submitLabel={t('locked.unlock')}
                onSubmit={submitPassword}
            />
        </>
    );
}
