import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '~/components/Button';
import { formatWrappingAddress } from '~/components/contacts/addressText';
import ProfileHeading from '~/components/contacts/ProfileHeading';
import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import QrCodeCard from '~/components/QrCodeCard';
import Screen from '~/components/Screen';
import Text from '~/components/Text';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useCopyText } from '~/hooks/useCopyText';
import { useServices } from '~/hooks/useServices';
import { useGetOwnContactCodeQuery } from '~/store/queries/contacts';
import { selectAddress, selectPreferences, selectUsername } from '~/store/reducers/session';

export default function MyCodeScreen({ navigation }) {
    const { t } = useTranslation('contacts');
    const { sharing } = useServices();
    const copyText = useCopyText();
    const address = useSelector(selectAddress);
    const username = useSelector(selectUsername);
    const { displayName } = useSelector(selectPreferences);
    const { data: contactCode, error, refetch } = useGetOwnContactCodeQuery();
    const addressSharing = useAsyncAction(() => sharing.shareText(address), { showsSnackbar: true });
    const copyAddress = () => copyText(address, t('drawer.addressCopied'));

    return (
        <Screen>
            <Header
                title={t('myCode.title')}
                actions={[
                    { icon: 'content-copy', label: t('details.copy'), onPress: copyAddress },
                    { icon: 'share-variant-outline', label: t('myCode.share'), onPress: addressSharing.run },
                ]}
            />
            {error ? (
                <ErrorState error={error} onRetry={refetch} />
            ) : (
                <ScrollView contentContainerStyle={styles.content}>
                    <ProfileHeading
                        avatar={
                            contactCode && (
                                <QrCodeCard value={contactCode} label={t('myCode.codeLabel')} style={styles.code} />
                            )
                        }
                        title={displayName || formatWrappingAddress(username)}
                        subtitle={formatWrappingAddress(address)}
                    />
                    <Text variant="secondary" color="onSurfaceVariant" align="center">
                        {t('myCode.explanation')}
                    </Text>
                </ScrollView>
            )}
            <View style={styles.footer}>
                <Button icon="qrcode-scan" label={t('scan.action')} onPress={() => navigation.navigate('ScanCode')} />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingHorizontal: spacing.xl },
    code: { marginBottom: spacing.sm },
    footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
