import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ActionSheet from '~/components/ActionSheet';
import { useFileErrorSnackbar } from '~/components/files/useFileErrorSnackbar';
import TextPromptDialog from '~/components/TextPromptDialog';
import { MAX_TITLE_LENGTH } from '~/global/vault/noteEditor';
import { useDisclosure } from '~/hooks/useDisclosure';
import { useServices } from '~/hooks/useServices';
import { removeVaultItem, renameVaultItem, retryVaultItem } from '~/store/actions/vault';

import { getItemTitle } from './itemTitle';
import { useConfirmDeletion } from './useConfirmDeletion';

export default function VaultItemSheet({ item, fileActions, isVisible, onClose }) {
    const { t } = useTranslation('vault');
    const { sharing } = useServices();
    const dispatch = useDispatch();
    const confirmDeletion = useConfirmDeletion();
    const showError = useFileErrorSnackbar();
    const renameDialog = useDisclosure();
    const canRename = item.type !== 'unreadable' && !item.pendingChange?.isImport;

    const retryItem = () => dispatch(retryVaultItem(item.id)).catch(showError);
    const shareItem = () =>
        item.file
            ? fileActions.shareFile(item.file)
            : sharing.shareText(`${item.title}\n\n${item.text}`.trim()).catch(showError);

    async function deleteItem() {
        if (await confirmDeletion(item.type)) {
            await dispatch(removeVaultItem(item.id)).catch(showError);
        }
    }

    return (
        <>
            <ActionSheet
                isVisible={isVisible}
                onClose={onClose}
                title={getItemTitle(t, item)}
                actions={[
                    item.pendingChange?.error && { icon: 'refresh', label: t('actions.retry'), onPress: retryItem },
                    item.type !== 'unreadable' && {
                        icon: 'share-variant-outline',
                        label: t('actions.share'),
                        onPress: shareItem,
                    },
                    item.file && {
                        icon: 'tray-arrow-down',
                        label: t('files:saveToPhone'),
                        onPress: () => fileActions.saveFile(item.file),
                    },
                    canRename && { icon: 'pencil-outline', label: t('actions.rename'), onPress: renameDialog.open },
                    { icon: 'trash-can-outline', label: t('actions.delete'), onPress: deleteItem, isDestructive: true },
                ]}
            />
            <TextPromptDialog
                isVisible={renameDialog.isVisible}
                onClose={renameDialog.close}
                area="vault"
                title={t('actions.rename')}
                label={t('item.name')}
                initialValue={item.title}
                maxLength={MAX_TITLE_LENGTH}
                selectTextOnFocus
                onSubmit={title => dispatch(renameVaultItem(item.id, title))}
            />
        </>
    );
}
