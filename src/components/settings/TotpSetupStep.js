import { StyleSheet, View } from 'react-native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TotpCodeField from '~/components/auth/TotpCodeField';
import Button from '~/components/Button';
import Card from '~/components/Card';
import FormScreen from '~/components/FormScreen';
import Header from '~/components/Header';
import IconButton from '~/components/IconButton';
import QrCodeCard from '~/components/QrCodeCard';
import Text from '~/components/Text';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useCopyText } from '~/hooks/useCopyText';
import { useServices } from '~/hooks/useServices';
import { useSnackbar } from '~/hooks/useSnackbar';

/** Offers `setup.secret` to an authenticator in three ways, then awaits `onSubmit(totpCode)`. */
export default function TotpSetupStep({ setup, onSubmit, ...screenProps }) {
    const { t } = useTranslation('security', { keyPrefix: 'twoFactor.setup' });
    const { linking } = useServices();
    const copyText = useCopyText();
    const showSnackbar = useSnackbar();
    const form = useForm({ defaultValues: { totpCode: '' } });
    const confirmation = useAsyncAction(({ totpCode }) => onSubmit(totpCode));
    const submit = form.handleSubmit(confirmation.run);
    const openAuthenticator = () => linking.openUrl(setup.uri).catch(() => showSnackbar({ message: t('noAuthenticator') }));

    return (
        <FormScreen
            header={<Header />}
            title={t('title')}
            description={t('description')}
            footer={<Button label={t('submit')} isBusy={confirmation.isBusy} onPress={submit} />}
            {...screenProps}
        >
            <QrCodeCard value={setup.uri} label={t('qrCode')} size={160} />
            <View>
                <Card isPadded={false} style={styles.secretCard}>
                    <View style={styles.secretTexts}>
                        <Text variant="caption" color="onSurfaceVariant">
                            {t('secret')}
                        </Text>
                        <Text variant="secondary" weight="medium" selectable>
                            {setup.secret.match(/.{1,4}/g).join(' ')}
                        </Text>
                    </View>
                    <IconButton
                        icon="content-copy"
                        size={20}
                        color="primary"
                        label={t('copySecret')}
                        onPress={() => copyText(setup.secret)}
                    />
                </Card>
                <Button variant="text" icon="open-in-new" label={t('openAuthenticator')} onPress={openAuthenticator} />
            </View>
            <TotpCodeField
                form={form}
                errorText={confirmation.errorText}
                onChange={confirmation.clearError}
                onComplete={submit}
            />
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    secretCard: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingVertical: spacing.sm },
    secretTexts: { flex: 1 },
});
