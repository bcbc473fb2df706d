import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import CurrentPasswordField from '~/components/auth/CurrentPasswordField';
import Banner from '~/components/Banner';
import FormScreen from '~/components/FormScreen';
import Header from '~/components/Header';
import ConnectionRequiredBanner from '~/components/settings/ConnectionRequiredBanner';
import SubmitButton from '~/components/SubmitButton';
import { goBackIfFocused } from '~/global/focusedNavigation';
import { useConfirm } from '~/hooks/useConfirm';
import { useFormSubmission } from '~/hooks/useFormSubmission';
import { useSnackbar } from '~/hooks/useSnackbar';
import { eraseVault } from '~/store/actions/vault';

export default function EraseVaultScreen({ navigation }) {
    const { t } = useTranslation('vault');
    const dispatch = useDispatch();
    const confirm = useConfirm();
    const showSnackbar = useSnackbar();
    const form = useForm({ defaultValues: { accountPassword: '' } });
    const erasure = useFormSubmission(form, confirmAndErase, {
        area: 'vault',
        fieldNamesByErrorCode: { wrong_password: 'accountPassword' },
    });

    async function confirmAndErase({ accountPassword }) {
        if (await confirm(t('erase.confirmation', { returnObjects: true }))) {
            await dispatch(eraseVault(accountPassword));
            showSnackbar({ message: t('erase.done') });
            goBackIfFocused(navigation);
        }
    }

    return (
        <FormScreen
            header={
                <>
                    <Header />
                    <ConnectionRequiredBanner />
                </>
            }
            title={t('locked.forgot')}
            description={t('erase.description')}
            footer={<SubmitButton variant="danger" label={t('erase.submit')} action={erasure} onPress={erasure.submit} />}
        >
            <Banner isInline tone="error" icon="alert-outline" message={t('erase.warning')} />
            <CurrentPasswordField
                control={form.control}
                name="accountPassword"
                label={t('erase.password')}
                helperText={t('erase.passwordHint')}
                requiredText={t('erase.passwordHint')}
                onSubmitEditing={erasure.submit}
            />
        </FormScreen>
    );
}
