import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Chip from '~/components/Chip';
import ChipRow from '~/components/ChipRow';
import OptionSheet from '~/components/OptionSheet';
import { FOLDERS } from '~/global/mail/folders';
import { makeStyles, spacing } from '~/global/theme';
import { useDisclosure } from '~/hooks/useDisclosure';
import { useGetDraftCountQuery } from '~/store/queries/compose';
import { useCountUnreadMailQuery } from '~/store/queries/mail';

/** The folder tabs, and the alias filter for an account that has `aliases`. */
export default function FolderTabs({ folder, aliases, selectedAlias, onFolderChange, onAliasChange }) {
    const { t } = useTranslation('mail');
    const styles = useStyles();
    const aliasSheet = useDisclosure();
    const { data: unreadCounts } = useCountUnreadMailQuery(selectedAlias?.id);
    const { data: draftCount } = useGetDraftCountQuery();
    const counts = { ...unreadCounts, drafts: draftCount };
    const folderOptions = FOLDERS.map(value => ({ value, label: t(`folders.${value}`), count: counts[value] }));
    const selectedAliasName = selectedAlias?.label || selectedAlias?.address;
    const aliasOptions = [
        { value: null, label: t('aliasFilter.all') },
        ...aliases
            .map(({ id, label, address }) => ({ value: id, label: label || address, description: label && address }))
            .reverse(),
    ];

    return (
        <View style={styles.bar}>
            <ChipRow options={folderOptions} value={folder} onChange={onFolderChange} style={styles.folders} />
            {aliases.length > 0 && (
                <View style={styles.aliasFilter}>
                    {selectedAlias ? (
                        <Chip
                            label={selectedAliasName}
                            aria-label={t('aliasFilter.clear', { name: selectedAliasName })}
                            trailingIcon="close"
                            isSelected
                            onPress={() => onAliasChange(null)}
                        />
                    ) : (
                        <Chip label={t('aliasFilter.chip')} trailingIcon="menu-down" onPress={aliasSheet.open} />
                    )}
                </View>
            )}
            <OptionSheet
                isVisible={aliasSheet.isVisible}
                title={t('aliasFilter.title')}
                options={aliasOptions}
                value={selectedAlias?.id ?? null}
                onChange={onAliasChange}
                onClose={aliasSheet.close}
            />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    bar: { flexDirection: 'row', alignItems: 'center' },
    folders: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
    aliasFilter: {
        maxWidth: '45%',
        paddingLeft: spacing.sm,
        paddingRight: spacing.md,
        borderLeftWidth: 1,
        borderLeftColor: colors.outlineVariant,
    },
}));
