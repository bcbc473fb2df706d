import { StyleSheet, View } from 'react-native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TotpCodeField from '~/components/auth/TotpCodeField';
import Button from '~/components/Button';
import Card from '~/components/Card';
import FormScreen from '~/components/FormScreen';
import Header from '~/components/Header';
import QrCodeCard from '~/components/QrCodeCard';
import Text from '~/components/Text';
import { spacing } from '~/global/theme';
import { useCopyText } from '~/hooks/useCopyText';
import { useFormSubmission } from '~/hooks/useFormSubmission';
import { useServices } from '~/hooks/useServices';
import { useSnackbar } from '~/hooks/useSnackbar';
import { useWindowLayout } from '~/hooks/useWindowLayout';

/** Returns `secret` as lines of two groups of four characters. */
function formatSecret(secret) {
    return secret.replace(/(.{4})(.{4})/g, '$1 $2\n').trim();
}

/** Offers `setup.secret` to an authenticator in three ways, then awaits `onSubmit(totpCode)`. */
export default function TotpSetupStep({ setup, onSubmit, ...screenProps }) {
    const { t } = useTranslation('security', { keyPrefix: 'twoFactor.setup' });
    const { linking } = useServices();
    const { isCompact, hasLargeText } = useWindowLayout();
    const copyText = useCopyText();
    const showSnackbar = useSnackbar();
    const form = useForm({ defaultValues: { totpCode: '' } });
    const confirmation = useFormSubmission(form, ({ totpCode }) => onSubmit(totpCode));
    const openAuthenticator = () => linking.openUrl(setup.uri).catch(() => showSnackbar({ message: t('noAuthenticator') }));

    return (
        <FormScreen
            header={<Header />}
            title={t('title')}
            description={t('description')}
            footer={<Button label={t('submit')} isBusy={confirmation.isBusy} onPress={confirmation.submit} />}
            {...screenProps}
        >
            <View>
                <Card style={[styles.secretCard, !hasLargeText && styles.secretRow]}>
                    <QrCodeCard value={setup.uri} label={t('qrCode')} size={isCompact ? 112 : 140} />
                    <View style={styles.secret}>
                        <Text variant="caption" color="onSurfaceVariant">
                            {t('secret')}
                        </Text>
                        <Text variant="secondary" weight="medium" align="center" selectable>
                            {formatSecret(setup.secret)}
                        </Text>
                        <Button
                            variant="text"
                            size="small"
                            icon="content-copy"
                            label={t('copy')}
                            onPress={() => copyText(setup.secret, t('copied'))}
                        />
                    </View>
                </Card>
                <Button variant="text" icon="open-in-new" label={t('openAuthenticator')} onPress={openAuthenticator} />
            </View>
            <TotpCodeField
                form={form}
                errorText={confirmation.errorText}
                onChange={confirmation.clearError}
                onComplete={confirmation.submit}
            />
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    secretCard: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
    secretRow: { flexDirection: 'row' },
    secret: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, marginBottom: -spacing.sm },
});
