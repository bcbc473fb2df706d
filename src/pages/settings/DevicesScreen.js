import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import IconButton from '~/components/IconButton';
import IconTile from '~/components/IconTile';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import Screen from '~/components/Screen';
import SkeletonRows from '~/components/SkeletonRows';
import { formatDate, formatTime } from '~/global/i18n/formatters';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { useSnackbar } from '~/hooks/useSnackbar';
import { signOutDevice } from '~/store/actions/security';
import { useGetDevicesQuery } from '~/store/queries/security';

export default function DevicesScreen() {
    const { t } = useTranslation('security');

    return (
        <Screen>
            <Header title={t('devices.title')} />
            <DeviceList />
        </Screen>
    );
}

function DeviceList() {
    const { t } = useTranslation('security');
    const { data: devices, error, isFetching, refetch } = useGetDevicesQuery(undefined, { refetchOnMountOrArgChange: true });

    if (error && !isFetching) {
        return <ErrorState error={error} onRetry={refetch} />;
    }
    if (!devices) {
        return (
            <View style={styles.content}>
                <ListSection title={t('devices.current')}>
                    <SkeletonRows rowCount={1} hasTiles />
                </ListSection>
                <ListSection title={t('devices.others')}>
                    <SkeletonRows rowCount={2} hasTiles />
                </ListSection>
            </View>
        );
    }
    const otherDevices = devices.filter(device => !device.isCurrent);
    const renderDevice = device => <DeviceRow key={device.id} device={device} onSignedOut={refetch} />;

    return (
        <ScrollView contentContainerStyle={styles.content}>
            <ListSection title={t('devices.current')}>
                {devices.filter(device => device.isCurrent).map(renderDevice)}
            </ListSection>
            <ListSection title={t('devices.others')} footer={otherDevices.length > 0 ? t('devices.footer') : undefined}>
                {otherDevices.length > 0 ? (
                    otherDevices.map(renderDevice)
                ) : (
                    <ListRow icon="check" title={t('devices.noOthers')} />
                )}
            </ListSection>
        </ScrollView>
    );
}

function DeviceRow({ device, onSignedOut }) {
    const { t } = useTranslation('security');
    const dispatch = useDispatch();
    const confirm = useConfirm();
    const showSnackbar = useSnackbar();
    const name = device.deviceName || t('devices.unnamed');
    const signInText = device.isActive
        ? t('devices.signedInAt', { date: formatDate(device.createdAt) })
        : t('devices.inactive');
    const lastSeenText = t('devices.lastSeenAt', {
        date: formatDate(device.lastSeenAt),
        time: formatTime(device.lastSeenAt),
    });

    const signOut = useAsyncAction(
        async () => {
            await dispatch(signOutDevice(device.id));
            await onSignedOut();
            showSnackbar({ message: t('devices.done', { name }) });
        },
        { showsSnackbar: true },
    );

    async function confirmSignOut() {
        if (await confirm(t('devices.confirmation', { name, returnObjects: true }))) {
            await signOut.run();
        }
    }

    return (
        <ListRow
            leading={
                <IconTile
                    icon={device.isActive ? 'cellphone' : 'cellphone-lock'}
                    tone={device.isCurrent ? 'accent' : 'neutral'}
                />
            }
            title={name}
            subtitle={device.isCurrent ? signInText : `${signInText}\n${lastSeenText}`}
            trailing={
                !device.isCurrent && (
                    <IconButton
                        icon="logout"
                        color="error"
                        label={t('devices.signOut', { name })}
                        isBusy={signOut.isBusy}
                        onPress={confirmSignOut}
                        style={styles.signOutButton}
                    />
                )
            }
        />
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.sm },
    signOutButton: { marginHorizontal: -spacing.md },
});
