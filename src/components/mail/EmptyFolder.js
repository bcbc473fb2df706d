import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '~/components/Button';
import { formatWrappingAddress } from '~/components/contacts/addressText';
import EmptyState from '~/components/EmptyState';
import { canPlanSend } from '~/global/compose/sendChecks';
import { spacing } from '~/global/theme';
import { useCopyText } from '~/hooks/useCopyText';
import { usePlanStatus } from '~/hooks/usePlanStatus';
import { selectAddress } from '~/store/reducers/session';

import { FOLDER_ICONS } from './folderIcons';
import MailRefreshControl from './MailRefreshControl';

export default function EmptyFolder({ folder, alias, onShowInbox, onClearAlias }) {
    const { t } = useTranslation('mail');
    const copyText = useCopyText();
    const address = useSelector(selectAddress);
    const planStatus = usePlanStatus();
    const textKey = `empty.${alias ? 'alias' : folder}`;
    const stateProps = {
        title: t(`${textKey}.title`),
        message: t(`${textKey}.message`, { folder: t(`folders.${folder}`), name: alias?.label || alias?.address }),
        refreshControl: <MailRefreshControl />,
    };

    if (alias) {
        return (
            <EmptyState
                icon="shield-account-outline"
                {...stateProps}
                actionLabel={t('empty.clearAliasFilter')}
                onAction={onClearAlias}
            />
        );
    }
    // A plan that cannot send cannot receive either. The plan banner holds the action.
    if (folder === 'inbox' && planStatus && !canPlanSend(planStatus)) {
        return <EmptyState icon="email-open-outline" {...stateProps} message={t(`empty.inbox.${planStatus.warning}`)} />;
    }
    if (folder === 'inbox') {
        return (
            <EmptyState icon="email-open-outline" {...stateProps}>
                <Button
                    variant="secondary"
                    size="small"
                    label={formatWrappingAddress(address)}
                    aria-label={address}
                    trailingIcon="content-copy"
                    onPress={() => copyText(address, t('drawer.addressCopied'))}
                    style={styles.address}
                />
            </EmptyState>
        );
    }
    // The Compose button is the action of Sent and Drafts.
    const actionLabel = folder === 'sent' || folder === 'drafts' ? null : t('empty.showInbox');
    return <EmptyState icon={FOLDER_ICONS[folder]} {...stateProps} actionLabel={actionLabel} onAction={onShowInbox} />;
}

const styles = StyleSheet.create({
    address: { maxWidth: '100%', paddingVertical: spacing.sm },
});
