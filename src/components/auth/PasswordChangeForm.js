import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getNextFieldProps } from '~/components/FormField';
import FormScreen from '~/components/FormScreen';
import Header from '~/components/Header';
import ConnectionRequiredBanner from '~/components/settings/ConnectionRequiredBanner';
import SubmitButton from '~/components/SubmitButton';
import { goBackIfFocused } from '~/global/focusedNavigation';
import { useFormSubmission } from '~/hooks/useFormSubmission';
import { useSnackbar } from '~/hooks/useSnackbar';
import { selectUsername } from '~/store/reducers/session';

import CurrentPasswordField from './CurrentPasswordField';
import NewPasswordFields from './NewPasswordFields';

/**
 * The screen that awaits `onSubmit({currentPassword, newPassword})` and then closes. Its texts are under `changePassword` in
 * the namespace `area`.
 */
export default function PasswordChangeForm({ area, fieldNamesByErrorCode, onSubmit, children, ...fieldProps }) {
    const { t } = useTranslation(area, { keyPrefix: 'changePassword' });
    const navigation = useNavigation();
    const showSnackbar = useSnackbar();
    const username = useSelector(selectUsername);
    const form = useForm({ mode: 'onTouched', defaultValues: { currentPassword: '', password: '', confirmation: '' } });
    const submission = useFormSubmission(form, changePassword, { area, fieldNamesByErrorCode });

    async function changePassword({ currentPassword, password }) {
        await onSubmit({ currentPassword, newPassword: password });
        showSnackbar({ message: t('done') });
        goBackIfFocused(navigation);
    }

    return (
        <FormScreen
            header={
                <>
                    <Header title={t('title')} />
                    <ConnectionRequiredBanner />
                </>
            }
            description={t('description')}
            footer={<SubmitButton label={t('submit')} action={submission} onPress={submission.submit} />}
        >
            <CurrentPasswordField
                control={form.control}
                name="currentPassword"
                autoFocus
                label={t('current')}
                requiredText={t('currentRequired')}
                {...getNextFieldProps(form, 'password')}
                {...fieldProps}
            />
            <NewPasswordFields
                form={form}
                username={username}
                label={t('new')}
                confirmationLabel={t('confirmation')}
                onSubmit={submission.submit}
                {...fieldProps}
            />
            {children}
        </FormScreen>
    );
}
