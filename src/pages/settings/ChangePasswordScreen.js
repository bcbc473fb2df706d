import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import CurrentPasswordField from '~/components/auth/CurrentPasswordField';
import NewPasswordFields from '~/components/auth/NewPasswordFields';
import Banner from '~/components/Banner';
import { getNextFieldProps } from '~/components/FormField';
import FormScreen from '~/components/FormScreen';
import Header from '~/components/Header';
import SubmitButton from '~/components/SubmitButton';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useSnackbar } from '~/hooks/useSnackbar';
import { changePassword } from '~/store/actions/security';
import { selectUsername } from '~/store/reducers/session';

export default function ChangePasswordScreen({ navigation }) {
    const { t } = useTranslation('security');
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const username = useSelector(selectUsername);
    const form = useForm({ mode: 'onTouched', defaultValues: { currentPassword: '', password: '', confirmation: '' } });

    const change = useAsyncAction(async ({ currentPassword, password }) => {
        try {
            await dispatch(changePassword({ currentPassword, newPassword: password }));
            showSnackbar({ message: t('changePassword.done') });
            navigation.goBack();
        } catch (error) {
            if (error.code !== 'wrong_password') {
                throw error;
            }
            form.setError('currentPassword', { message: t('errors.wrong_password') }, { shouldFocus: true });
        }
    });
    const submit = form.handleSubmit(change.run);

    return (
        <FormScreen
            header={<Header title={t('changePassword.title')} />}
            description={t('changePassword.description')}
            footer={<SubmitButton label={t('changePassword.submit')} action={change} onPress={submit} />}
        >
            <CurrentPasswordField
                control={form.control}
                name="currentPassword"
                label={t('changePassword.currentPassword')}
                {...getNextFieldProps(form, 'password')}
            />
            <NewPasswordFields form={form} username={username} onSubmit={submit} />
            <Banner
                isInline
                icon="cellphone-remove"
                message={t('changePassword.lostPhone')}
                detail={t('changePassword.lostPhoneDetail')}
                onPress={() => navigation.navigate('Devices')}
            />
        </FormScreen>
    );
}
