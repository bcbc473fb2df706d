import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '~/components/Button';
import FormScreen from '~/components/FormScreen';
import PasswordField from '~/components/PasswordField';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { unlockVault } from '~/store/actions/vault';

import VaultIntroduction from './VaultIntroduction';

export default function VaultUnlockForm({ header }) {
    const { t } = useTranslation('vault');
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const [password, setPassword] = useState('');
    const unlocking = useAsyncAction(() => dispatch(unlockVault(password)), { area: 'vault' });

    function handleChangeText(text) {
        setPassword(text);
        unlocking.clearError();
    }

    return (
        <FormScreen isTab header={header}>
            <VaultIntroduction
                icon="lock-outline"
                title={t('locked.title')}
                message={t('locked.message')}
                style={styles.introduction}
            />
            <PasswordField
                label={t('password')}
                autoComplete="off"
                value={password}
                onChangeText={handleChangeText}
                errorText={unlocking.errorText}
                returnKeyType="go"
                onSubmitEditing={unlocking.run}
            />
            <Button label={t('locked.unlock')} isBusy={unlocking.isBusy} onPress={unlocking.run} />
            <Button
                variant="text"
                label={t('locked.forgot')}
                onPress={() => navigation.navigate('EraseVault')}
                style={styles.link}
            />
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    introduction: { marginTop: spacing.xxl },
    link: { marginTop: -spacing.sm },
});
