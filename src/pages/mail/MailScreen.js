import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import DraftList from '~/components/compose/DraftList';
import DraftSelectionHeader from '~/components/compose/DraftSelectionHeader';
import ErrorState from '~/components/ErrorState';
import Fab from '~/components/Fab';
import EmptyFolder from '~/components/mail/EmptyFolder';
import FolderBanners from '~/components/mail/FolderBanners';
import FolderTabs from '~/components/mail/FolderTabs';
import MailHeader from '~/components/mail/MailHeader';
import MailList from '~/components/mail/MailList';
import MailSelectionHeader from '~/components/mail/MailSelectionHeader';
import { useAreBannersLoading } from '~/components/mail/useAreBannersLoading';
import { usePagedSelection } from '~/components/mail/usePagedSelection';
import { useRowRange } from '~/components/mail/useRowRange';
import { useRowSelection } from '~/components/mail/useRowSelection';
import Screen from '~/components/Screen';
import SkeletonRows from '~/components/SkeletonRows';
import { getListedMailIds } from '~/store/actions/mail';
import { useGetSyncProgressQuery } from '~/store/queries/account';
import { useGetAliasesQuery } from '~/store/queries/aliases';
import { useListDraftsQuery } from '~/store/queries/compose';
import { useListThreadsQuery } from '~/store/queries/mail';

export default function MailScreen({ navigation, route }) {
    const { t } = useTranslation('mail');
    const dispatch = useDispatch();
    const { data: aliases = [] } = useGetAliasesQuery();
    const { data: syncProgress } = useGetSyncProgressQuery();
    const areBannersLoading = useAreBannersLoading();
    const alias = aliases.find(({ id }) => id === route.params?.aliasId);
    const aliasId = alias?.id;
    const folder = route.params?.folder ?? 'inbox';
    const isDraftsFolder = folder === 'drafts';

    const listKey = `${folder}/${aliasId}`;
    const { offset, limit, isInitialRange, loadRowsAround } = useRowRange(listKey);
    const threadQuery = useListThreadsQuery({ folder, aliasId, offset, limit }, { skip: isDraftsFolder });
    const draftQuery = useListDraftsQuery(undefined, { skip: !isDraftsFolder });
    const { error, refetch } = isDraftsFolder ? draftQuery : threadQuery;
    // `data` keeps the previous result, which suits another range but not another folder.
    const page = isInitialRange ? threadQuery.currentData : threadQuery.data;
    const rows = isDraftsFolder ? draftQuery.currentData : page?.rows;
    const mailSelection = usePagedSelection(page?.rows ?? [], { folder, aliasId });
    const draftSelection = useRowSelection(draftQuery.currentData ?? [], listKey);
    const getMailIds = useCallback(rowIds => dispatch(getListedMailIds(rowIds, aliasId)), [dispatch, aliasId]);

    const showList = (nextFolder, nextAliasId) => navigation.setParams({ folder: nextFolder, aliasId: nextAliasId });
    // The alias filter applies to every folder but Drafts.
    const selectFolder = nextFolder => showList(nextFolder, nextFolder === 'drafts' ? null : aliasId);
    const selectAlias = nextAliasId => showList(isDraftsFolder ? 'inbox' : folder, nextAliasId);

    function getAliasLabel(row) {
        const rowAlias = aliases.find(({ id }) => id === row.aliasId);
        return row.aliasId && (rowAlias?.label || t('aliasFilter.chip'));
    }

    function renderHeader() {
        if (mailSelection.isActive) {
            return <MailSelectionHeader selection={mailSelection} getMailIds={getMailIds} />;
        }
        if (draftSelection.isActive) {
            return <DraftSelectionHeader selection={draftSelection} />;
        }
        return <MailHeader folder={folder} aliasId={aliasId} onFolderChange={selectFolder} />;
    }

    function renderContent() {
        if (error) {
            return <ErrorState error={error} onRetry={refetch} />;
        }
        if (!rows || !syncProgress || areBannersLoading) {
            return null;
        }
        if (rows.length === 0) {
            return syncProgress.isInitialSync ? (
                <SkeletonRows lineCount={3} />
            ) : (
                <EmptyFolder
                    folder={folder}
                    alias={alias}
                    onShowInbox={() => showList('inbox', null)}
                    onClearAlias={() => showList(folder, null)}
                />
            );
        }
        if (isDraftsFolder) {
            return <DraftList rows={rows} selection={draftSelection} />;
        }
        return (
            <MailList
                key={listKey}
                rows={rows}
                offset={page.offset}
                selection={mailSelection}
                getMailIds={getMailIds}
                getTagLabel={row => (alias ? null : getAliasLabel(row))}
                loadRowsAround={loadRowsAround}
            />
        );
    }

    return (
        <Screen isTab>
            {renderHeader()}
            <FolderTabs
                folder={folder}
                aliases={aliases}
                selectedAlias={alias}
                onFolderChange={selectFolder}
                onAliasChange={selectAlias}
            />
            <FolderBanners folder={folder} hasRows={rows?.length > 0} isFiltered={Boolean(alias)} />
            {renderContent()}
            {!mailSelection.isActive && !draftSelection.isActive && (
                <Fab icon="pencil-outline" label={t('compose')} onPress={() => navigation.navigate('Compose', { alias })} />
            )}
        </Screen>
    );
}
