import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import MailRefreshControl from '~/components/mail/MailRefreshControl';
import MailRow from '~/components/mail/MailRow';
import SwipeableRow, { getSwipeAccessibilityProps } from '~/components/SwipeableRow';
import { formatRecipientNames } from '~/global/compose/recipients';
import { sizes } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { deleteSavedDraft } from '~/store/actions/compose';
import { useListDraftsQuery } from '~/store/queries/compose';

export default function DraftList() {
    const { t } = useTranslation('compose');
    const navigation = useNavigation();
    const { data: rows, error, refetch } = useListDraftsQuery();

    if (error) {
        return <ErrorState error={error} onRetry={refetch} />;
    }
    if (rows?.length === 0) {
        return (
            <EmptyState
                icon="file-edit-outline"
                title={t('drafts.empty.title')}
                message={t('drafts.empty.message')}
                actionLabel={t('writeMail')}
                onAction={() => navigation.navigate('Compose')}
                refreshControl={<MailRefreshControl />}
            />
        );
    }
    return (
        <FlashList
            data={rows}
            keyExtractor={row => row.id}
            renderItem={({ item: row }) => <DraftRow row={row} />}
            refreshControl={<MailRefreshControl />}
            contentContainerStyle={styles.content}
        />
    );
}

export const DraftRow = memo(function DraftRow({ row, tagLabel, searchText }) {
    const { t } = useTranslation('compose');
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const confirm = useConfirm();

    async function deleteDraft() {
        if (
            await confirm({
                title: t('drafts.deleteTitle'),
                message: t('drafts.deleteMessage'),
                confirmLabel: t('actions.delete'),
            })
        ) {
            await dispatch(deleteSavedDraft(row.id));
        }
    }
    const deletion = useAsyncAction(deleteDraft, { area: 'compose', showsSnackbar: true });
    const deleteAction = { icon: 'delete-outline', label: t('actions.delete'), tone: 'error', onTrigger: deletion.run };

    return (
        <SwipeableRow swipeLeftAction={deleteAction}>
            <MailRow
                row={{
                    ...row,
                    title: formatRecipientNames(row.recipients) || t('drafts.noRecipient'),
                    avatarAddress: row.recipients[0]?.address ?? '',
                }}
                tagLabel={tagLabel}
                searchText={searchText}
                onPress={() => navigation.navigate('Compose', { draftId: row.id })}
                onLongPress={deletion.run}
                {...getSwipeAccessibilityProps([deleteAction])}
            />
        </SwipeableRow>
    );
});

const styles = StyleSheet.create({
    content: { paddingBottom: sizes.fabClearance },
});
