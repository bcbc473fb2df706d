import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useEraseDeviceData } from '~/components/auth/useEraseDeviceData';
import UsernameField from '~/components/auth/UsernameField';
import Button from '~/components/Button';
import FormField, { getNextFieldProps } from '~/components/FormField';
import FormScreen from '~/components/FormScreen';
import Header from '~/components/Header';
import PasswordField from '~/components/PasswordField';
import SubmitButton from '~/components/SubmitButton';
import { normalizeUsername } from '~/global/security/credentialRules';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { signIn } from '~/store/actions/session';
import { selectUsername } from '~/store/reducers/session';

export default function SignInScreen() {
    const { t } = useTranslation('auth');
    const dispatch = useDispatch();
    // Set when the server rejected the token. Signing in as anyone else would erase that account's outbox.
    const expiredUsername = useSelector(selectUsername);
    const isExpired = expiredUsername !== null;
    const erasure = useEraseDeviceData();
    const form = useForm({ defaultValues: { username: expiredUsername ?? '', password: '' } });
    const signInAction = useAsyncAction(({ username, password }) =>
        dispatch(signIn({ username: normalizeUsername(username), password })),
    );
    const submit = form.handleSubmit(signInAction.run);

    return (
        <FormScreen
            header={<Header leading={isExpired ? null : 'back'} />}
            title={t(isExpired ? 'signIn.expiredTitle' : 'signIn.title')}
            description={t(isExpired ? 'signIn.expiredDescription' : 'signIn.description')}
            footer={<SubmitButton label={t('signIn.action')} action={signInAction} onPress={submit} />}
        >
            <FormField
                component={UsernameField}
                control={form.control}
                name="username"
                rules={{ validate: text => normalizeUsername(text) !== '' || t('fields.usernameRequired') }}
                readOnly={isExpired}
                {...getNextFieldProps(form, 'password')}
            />
            <FormField
                component={PasswordField}
                control={form.control}
                name="password"
                rules={{ required: t('fields.passwordRequired') }}
                label={t('fields.password')}
                returnKeyType="go"
                onSubmitEditing={submit}
            />
            {isExpired && <Button variant="text" label={t('signIn.useAnotherAccount')} onPress={erasure.run} />}
        </FormScreen>
    );
}
