import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import NewPasswordFields from '~/components/auth/NewPasswordFields';
import FormField, { getNextFieldProps } from '~/components/FormField';
import FormScreen from '~/components/FormScreen';
import Header from '~/components/Header';
import PasswordField from '~/components/PasswordField';
import SubmitButton from '~/components/SubmitButton';
import { showFieldError } from '~/components/vault/showFieldError';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useSnackbar } from '~/hooks/useSnackbar';
import { changeVaultPassword } from '~/store/actions/vault';
import { selectUsername } from '~/store/reducers/session';

export default function ChangeVaultPasswordScreen({ navigation }) {
    const { t } = useTranslation('vault');
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const username = useSelector(selectUsername);
    const form = useForm({ mode: 'onTouched', defaultValues: { currentPassword: '', password: '', confirmation: '' } });

    async function changePassword({ currentPassword, password }) {
        await dispatch(changeVaultPassword({ currentPassword, newPassword: password }));
        showSnackbar({ message: t('changePassword.done') });
        navigation.goBack();
    }

    const change = useAsyncAction(values => changePassword(values).catch(error => showFieldError(form, error)), {
        area: 'vault',
    });
    const submitForm = form.handleSubmit(change.run);

    return (
        <FormScreen
            header={<Header title={t('changePassword.title')} />}
            description={t('changePassword.description')}
            footer={<SubmitButton label={t('changePassword.submit')} action={change} onPress={submitForm} />}
        >
            <FormField
                component={PasswordField}
                control={form.control}
                name="currentPassword"
                rules={{ required: t('changePassword.currentRequired') }}
                label={t('changePassword.current')}
                autoComplete="off"
                {...getNextFieldProps(form, 'password')}
            />
            <NewPasswordFields
                form={form}
                username={username}
                label={t('changePassword.new')}
                confirmationLabel={t('changePassword.confirmation')}
                autoComplete="off"
                onSubmit={submitForm}
            />
        </FormScreen>
    );
}
