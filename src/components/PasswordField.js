import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from './IconButton';
import TextField from './TextField';

/** `isNew` tells password managers to offer a new password instead of a saved one. */
export default function PasswordField({ isNew = false, ...fieldProps }) {
    const { t } = useTranslation();
    const [isRevealed, setIsRevealed] = useState(false);

    return (
        <TextField
            secureTextEntry={!isRevealed}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            trailing={
                <IconButton
                    icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                    label={t(isRevealed ? 'passwordField.hide' : 'passwordField.show')}
                    color="onSurfaceVariant"
                    size={22}
                    onPress={() => setIsRevealed(!isRevealed)}
                />
            }
            {...fieldProps}
        />
    );
}
