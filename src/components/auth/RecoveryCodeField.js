import { StyleSheet } from 'react-native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormField from '~/components/FormField';
import { getErrorText } from '~/global/i18n/errorText';
import { parseRecoveryCode, RECOVERY_WORD_COUNT, splitRecoveryWords } from '~/global/security/recoveryCode';

function validateRecoveryCode(text) {
    try {
        parseRecoveryCode(text);
        return true;
    } catch (error) {
        return getErrorText(error, 'security');
    }
}

/** The form field `recoveryText`, which holds the 24 words as the user typed or pasted them. */
export default function RecoveryCodeField({ control, ...fieldProps }) {
    const { t } = useTranslation('security');
    const wordCount = splitRecoveryWords(useWatch({ control, name: 'recoveryText' })).length;

    return (
        <FormField
            control={control}
            name="recoveryText"
            rules={{ validate: validateRecoveryCode }}
            label={t('recoveryField.label')}
            placeholder={t('recoveryField.placeholder')}
            helperText={t('recoveryField.progress', { wordCount, expectedCount: RECOVERY_WORD_COUNT })}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            inputStyle={styles.input}
            {...fieldProps}
        />
    );
}

const styles = StyleSheet.create({
    // With one word per line, an unbounded input would push its message off the screen.
    input: { minHeight: 156, maxHeight: 180 },
});
