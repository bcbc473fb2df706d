import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import CurrentPasswordField from '~/components/auth/CurrentPasswordField';
import Button from '~/components/Button';
import FormScreen from '~/components/FormScreen';
import Header from '~/components/Header';
import { useFormSubmission } from '~/hooks/useFormSubmission';

import ConnectionRequiredBanner from './ConnectionRequiredBanner';

/** The first step of a security change: asks for the account password and awaits `onSubmit(password)`. */
export default function PasswordStep({ onSubmit, children, ...screenProps }) {
    const { t } = useTranslation();
    const form = useForm({ defaultValues: { password: '' } });
    const submission = useFormSubmission(form, ({ password }) => onSubmit(password), {
        fieldNamesByErrorCode: { wrong_password: 'password' },
    });

    return (
        <FormScreen
            header={
                <>
                    <Header />
                    <ConnectionRequiredBanner />
                </>
            }
            footer={<Button label={t('actions.continue')} isBusy={submission.isBusy} onPress={submission.submit} />}
            {...screenProps}
        >
            <CurrentPasswordField
                control={form.control}
                name="password"
                autoFocus
                errorText={submission.errorText}
                onChange={submission.clearError}
                onSubmitEditing={submission.submit}
            />
            {children}
        </FormScreen>
    );
}
