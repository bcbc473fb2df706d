import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import FeatureRow from '~/components/FeatureRow';
import FormScreen from '~/components/FormScreen';
import Header from '~/components/Header';
import ConnectionRequiredBanner from '~/components/settings/ConnectionRequiredBanner';
import SubmitButton from '~/components/SubmitButton';
import TextField from '~/components/TextField';
import { normalizeUsername } from '~/global/security/credentialRules';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { deleteAccount } from '~/store/actions/account';
import { selectUsername } from '~/store/reducers/session';

const CONSEQUENCES = [
    { name: 'data', icon: 'delete-forever-outline', tone: 'error' },
    { name: 'addresses', icon: 'email-off-outline', tone: 'warning' },
    { name: 'devices', icon: 'cellphone-remove', tone: 'neutral' },
    { name: 'cancellation', icon: 'history', tone: 'neutral' },
];

export default function DeleteAccountScreen({ navigation }) {
    const { t } = useTranslation('settings');
    const dispatch = useDispatch();
    const username = useSelector(selectUsername);
    const [enteredUsername, setEnteredUsername] = useState('');
    const prompt = { promptMessage: t('deleteAccount.prompt'), cancelLabel: t('actions.cancel') };
    const deletion = useAsyncAction(() => dispatch(deleteAccount({ username, prompt })), {
        area: 'settings',
    });

    return (
        <FormScreen
            header={
                <>
                    <Header title={t('deleteAccount.title')} />
                    <ConnectionRequiredBanner />
                </>
            }
        >
            {CONSEQUENCES.map(({ name, ...appearance }) => (
                <FeatureRow
                    key={name}
                    {...appearance}
                    title={t(`deleteAccount.${name}.title`)}
                    description={t(`deleteAccount.${name}.description`)}
                />
            ))}
            <Banner
                isInline
                icon="tray-arrow-down"
                message={t('deleteAccount.export')}
                onPress={() => navigation.navigate('Export')}
            />
            {/* Not in the footer: on a small screen the user must scroll past every consequence to reach it. */}
            <TextField
                label={t('deleteAccount.usernameLabel')}
                helperText={t('deleteAccount.usernameHint', { username })}
                value={enteredUsername}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                returnKeyType="done"
                onChangeText={setEnteredUsername}
            />
            <SubmitButton
                variant="danger"
                label={t('deleteAccount.submit')}
                action={deletion}
                disabled={normalizeUsername(enteredUsername) !== username}
                onPress={deletion.run}
            />
        </FormScreen>
    );
}
