import { ScrollView, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Banner from '~/components/Banner';
import Button from '~/components/Button';
import Card from '~/components/Card';
import SafetyNumberSkeleton from '~/components/contacts/SafetyNumberSkeleton';
import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import QrCodeCard from '~/components/QrCodeCard';
import Screen from '~/components/Screen';
import Text from '~/components/Text';
import { formatSafetyCode } from '~/global/contacts/codes';
import { splitDigitGroups } from '~/global/contacts/safetyNumber';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useCopyText } from '~/hooks/useCopyText';
import { useWindowLayout } from '~/hooks/useWindowLayout';
import { clearVerification, confirmSafetyNumber } from '~/store/actions/contacts';
import { useGetPersonQuery, useGetSafetyNumberQuery, useRefreshKeysQuery } from '~/store/queries/contacts';

export default function SafetyNumberScreen({ route }) {
    const { address } = route.params;
    const { t } = useTranslation('contacts');
    const copyText = useCopyText();
    const keyLookup = useRefreshKeysQuery(address);
    const personQuery = useGetPersonQuery(address);
    const safetyNumberQuery = useGetSafetyNumberQuery(address);
    const safetyNumber = safetyNumberQuery.data;
    const failedQuery = [keyLookup, personQuery, safetyNumberQuery].find(query => query.isError);
    const copyAction = {
        icon: 'content-copy',
        label: t('safetyNumber.copy'),
        onPress: () => copyText(splitDigitGroups(safetyNumber).join(' ')),
    };

    function renderContent() {
        if (personQuery.data && safetyNumber) {
            return <SafetyNumberDetails person={personQuery.data} safetyNumber={safetyNumber} />;
        }
        if (failedQuery) {
            return <ErrorState error={failedQuery.error} area="contacts" onRetry={failedQuery.refetch} />;
        }
        return <SafetyNumberSkeleton />;
    }

    return (
        <Screen>
            <Header title={t('safetyNumber.title')} subtitle={address} actions={[safetyNumber && copyAction]} />
            {renderContent()}
        </Screen>
    );
}

function SafetyNumberDetails({ person, safetyNumber }) {
    const { address, displayName: name, isVerified } = person;
    const { t } = useTranslation('contacts');
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { isCompact } = useWindowLayout();
    const verificationToggle = useAsyncAction(
        () => dispatch(isVerified ? clearVerification(address) : confirmSafetyNumber(address, safetyNumber)),
        { area: 'contacts', showsSnackbar: true },
    );

    return (
        <>
            {isVerified && (
                <Banner tone="accent" icon="check-decagram" message={t('safetyNumber.verifiedNotice', { name })} />
            )}
            {person.hasKeyChanged && (
                <Banner tone="warning" icon="shield-alert-outline" message={t('safetyNumber.changedNotice')} />
            )}
            <ScrollView contentContainerStyle={styles.content}>
                <Card style={isCompact ? styles.compactCard : styles.card}>
                    <QrCodeCard
                        value={formatSafetyCode(safetyNumber)}
                        label={t('safetyNumber.codeLabel')}
                        size={isCompact ? 128 : 192}
                    />
                    <View style={styles.digitGroups}>
                        {splitDigitGroups(safetyNumber).map((digits, index) => (
                            <Text key={index} weight="medium" align="center" style={styles.digitGroup}>
                                {digits}
                            </Text>
                        ))}
                    </View>
                </Card>
                <Text variant="secondary" color="onSurfaceVariant" align="center">
                    {t('safetyNumber.explanation')}
                </Text>
            </ScrollView>
            <View style={styles.footer}>
                <Button
                    icon="qrcode-scan"
                    label={t('safetyNumber.scan')}
                    onPress={() => navigation.navigate('ScanSafetyCode', { address })}
                />
                <Button
                    variant="text"
                    label={t(isVerified ? 'safetyNumber.clear' : 'safetyNumber.markVerified')}
                    isBusy={verificationToggle.isBusy}
                    onPress={verificationToggle.run}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: spacing.lg,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
    card: { gap: spacing.xl, paddingVertical: spacing.xl },
    compactCard: { gap: spacing.md },
    digitGroups: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: spacing.sm },
    digitGroup: { minWidth: '25%', paddingHorizontal: spacing.xs, fontVariant: ['tabular-nums'] },
    footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
