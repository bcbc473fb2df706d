import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Banner from '~/components/Banner';
import FormField from '~/components/FormField';
import FormScreen from '~/components/FormScreen';
import Header from '~/components/Header';
import PasswordField from '~/components/PasswordField';
import SubmitButton from '~/components/SubmitButton';
import { showFieldError } from '~/components/vault/showFieldError';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { useSnackbar } from '~/hooks/useSnackbar';
import { eraseVault } from '~/store/actions/vault';

export default function EraseVaultScreen({ navigation }) {
    const { t } = useTranslation('vault');
    const dispatch = useDispatch();
    const confirm = useConfirm();
    const showSnackbar = useSnackbar();
    const form = useForm({ defaultValues: { accountPassword: '' } });

    async function confirmAndErase({ accountPassword }) {
        if (
            await confirm({
                title: t('erase.confirmTitle'),
                message: t('erase.confirmMessage'),
                confirmLabel: t('erase.confirm'),
            })
        ) {
            await dispatch(eraseVault(accountPassword));
            showSnackbar({ message: t('erase.done') });
            navigation.goBack();
        }
    }

    const erasure = useAsyncAction(values => confirmAndErase(values).catch(error => showFieldError(form, error)), {
        area: 'vault',
    });
    const submitForm = form.handleSubmit(erasure.run);

    return (
        <FormScreen
            header={<Header />}
            title={t('locked.forgot')}
            description={t('erase.description')}
            footer={<SubmitButton variant="danger" label={t('erase.submit')} action={erasure} onPress={submitForm} />}
        >
            <Banner isInline tone="error" icon="alert-outline" message={t('erase.warning')} />
            <FormField
                component={PasswordField}
                control={form.control}
                name="accountPassword"
                rules={{ required: t('erase.passwordHint') }}
                label={t('erase.password')}
                helperText={t('erase.passwordHint')}
                returnKeyType="done"
                onSubmitEditing={submitForm}
            />
        </FormScreen>
    );
}
