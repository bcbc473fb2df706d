import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAliasActions } from '~/components/aliases/useAliasActions';
import Badge from '~/components/Badge';
import Banner from '~/components/Banner';
import { formatWrappingAddress } from '~/components/contacts/addressText';
import Icon from '~/components/Icon';
import OptionSheet from '~/components/OptionSheet';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { isAliasActive } from '~/global/compose/sendChecks';
import { spacing } from '~/global/theme';
import { useDisclosure } from '~/hooks/useDisclosure';
import { useGetAliasesQuery } from '~/store/queries/aliases';
import { selectAddress } from '~/store/reducers/session';

import { useFieldStyles } from './fieldStyles';

/** A disabled or deleted alias stays selected: switching to the main address by itself would reveal it. */
function SenderField({ editor, alias }) {
    const { t } = useTranslation('compose');
    const fieldStyles = useFieldStyles();
    const sheet = useDisclosure();
    const aliasActions = useAliasActions();
    const mainAddress = useSelector(selectAddress);
    const { data: aliases = [], isLoading } = useGetAliasesQuery();
    const address = alias?.address ?? mainAddress;
    const listedAlias = aliases.find(({ id }) => id === alias?.id);
    const isUnavailable = alias !== null && !isLoading && !isAliasActive(aliases, alias);
    const getAliasLabel = ({ id }) => aliases.find(candidate => candidate.id === id)?.label || t('sender.alias');

    const options = [
        {
            value: mainAddress,
            label: t('sender.main'),
            description: formatWrappingAddress(mainAddress),
            icon: 'account-outline',
        },
        ...aliases
            .filter(({ state }) => state === 'active')
            .reverse()
            .map(option => ({
                value: option.address,
                label: getAliasLabel(option),
                description: formatWrappingAddress(option.address),
                icon: 'shield-account-outline',
            })),
    ];

    function selectSender(selectedAddress) {
        const selectedAlias = aliases.find(candidate => candidate.address === selectedAddress);
        editor.setFields({ alias: selectedAlias ? { id: selectedAlias.id, address: selectedAddress } : null });
    }

    async function enableAlias() {
        await aliasActions.setActive(listedAlias, true);
        // An edit clears the error of a refused send.
        selectSender(address);
    }

    const unavailableNotice = listedAlias
        ? { message: t('sender.disabled'), actionLabel: t('sender.enable'), onAction: enableAlias }
        : { message: t('sender.deleted'), actionLabel: t('sender.change'), onAction: sheet.open };

    return (
        <View style={fieldStyles.divider}>
            <Touchable label={t('sender.label', { address })} onPress={sheet.open} style={fieldStyles.row}>
                <Text color="onSurfaceVariant" style={fieldStyles.label}>
                    {t('fields.from')}
                </Text>
                <Text color={isUnavailable ? 'error' : 'onSurface'} numberOfLines={1} style={styles.address}>
                    {address}
                </Text>
                {alias && <Badge label={getAliasLabel(alias)} style={styles.badge} />}
                <Icon name="chevron-down" size={20} />
            </Touchable>
            {isUnavailable && <Banner tone="error" icon="shield-off-outline" {...unavailableNotice} style={styles.notice} />}
            <OptionSheet
                isVisible={sheet.isVisible}
                onClose={sheet.close}
                title={t('sender.title')}
                description={t('sender.description')}
                options={options}
                value={address}
                onChange={selectSender}
            />
        </View>
    );
}

export default memo(SenderField);

const styles = StyleSheet.create({
    address: { flex: 1 },
    notice: { marginTop: 0, marginBottom: spacing.md },
    badge: { maxWidth: '30%', marginHorizontal: spacing.xs },
});
