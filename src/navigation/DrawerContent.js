import { ScrollView, StyleSheet, View } from 'react-native';
import { useDrawerStatus } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import Avatar from '~/components/Avatar';
import DotLabel from '~/components/DotLabel';
import IconButton from '~/components/IconButton';
import ListRow from '~/components/ListRow';
import Logo from '~/components/Logo';
import StorageCard from '~/components/StorageCard';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { radii, sizes, spacing } from '~/global/theme';
import { useCopyText } from '~/hooks/useCopyText';
import { useSignOut } from '~/hooks/useSignOut';
import { useGetConnectionStatusQuery } from '~/store/queries/account';
import { selectAddress, selectPreferences, selectUsername } from '~/store/reducers/session';

const ENTRIES = [
    { routeName: 'Contacts', icon: 'account-multiple-outline' },
    { routeName: 'Outbox', icon: 'tray-arrow-up' },
    { routeName: 'Subscription', icon: 'star-four-points-outline' },
    { routeName: 'Settings', icon: 'cog-outline' },
];

export default function DrawerContent({ navigation }) {
    const { t } = useTranslation('auth');
    const insets = useSafeAreaInsets();
    const isOpen = useDrawerStatus() === 'open';
    const signOut = useSignOut();

    function openScreen(routeName) {
        navigation.closeDrawer();
        navigation.navigate(routeName);
    }

    return (
        <ScrollView
            aria-hidden={!isOpen}
            style={{ marginTop: insets.top, marginBottom: insets.bottom }}
            contentContainerStyle={styles.content}
        >
            <BrandRow />
            <AccountRow onShowCode={() => openScreen('MyCode')} />
            <StorageCard onPress={() => openScreen('Subscription')} style={styles.storageCard} />
            {ENTRIES.map(({ routeName, icon }) => (
                <ListRow
                    key={routeName}
                    icon={icon}
                    title={t(`drawer.${routeName}`)}
                    hasChevron={false}
                    onPress={() => openScreen(routeName)}
                    style={styles.entry}
                />
            ))}
            <ListRow
                icon="logout"
                title={t('signOut.action')}
                hasChevron={false}
                isBusy={signOut.isBusy}
                onPress={signOut.confirmSignOut}
                style={[styles.entry, styles.signOut]}
            />
        </ScrollView>
    );
}

function BrandRow() {
    const { t } = useTranslation();
    const { data: status = 'connecting' } = useGetConnectionStatusQuery();

    return (
        <View style={styles.brandRow}>
            <Logo size={32} />
            <Text variant="heading" style={styles.appName}>
                {t('appName')}
            </Text>
            <DotLabel color={status === 'connected' ? 'primary' : 'warning'} label={t(`connection.${status}`)} />
        </View>
    );
}

function AccountRow({ onShowCode }) {
    const { t } = useTranslation();
    const copyText = useCopyText();
    const address = useSelector(selectAddress);
    const username = useSelector(selectUsername);
    const { displayName } = useSelector(selectPreferences);

    return (
        <View style={styles.accountRow}>
            <Touchable
                label={t('drawer.copyAddress')}
                aria-valuetext={address}
                onPress={() => copyText(address, t('drawer.addressCopied'))}
                style={styles.identity}
            >
                <Avatar address={address} name={displayName} size={48} />
                <View style={styles.names}>
                    <Text weight="medium" numberOfLines={1}>
                        {displayName || username}
                    </Text>
                    <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1} ellipsizeMode="middle">
                        {address}
                    </Text>
                </View>
            </Touchable>
            <IconButton icon="qrcode" color="primary" label={t('drawer.myCode')} onPress={onShowCode} />
        </View>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingVertical: spacing.lg },
    names: { flex: 1 },
    appName: { flexGrow: 1 },
    brandRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
    },
    accountRow: {
        flexDirection: 'row',
        alignItems: 'center',
        marginVertical: spacing.lg,
        paddingLeft: spacing.sm,
        paddingRight: spacing.xs,
    },
    identity: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingLeft: spacing.sm,
        paddingVertical: spacing.sm,
        borderRadius: radii.card,
    },
    storageCard: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
    entry: { minHeight: sizes.button, marginHorizontal: spacing.sm, borderRadius: radii.full },
    signOut: { marginTop: 'auto' },
});
