import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import FormField from '~/components/FormField';
import { fontFamilies, typography } from '~/global/theme';

const CODE_LENGTH = 6;

/** The field `totpCode` of `form`. It keeps digits only, so a pasted "123 456" works, and calls `onComplete` at the sixth. */
export default function TotpCodeField({ form, onComplete, ...fieldProps }) {
    const { t } = useTranslation('security');

    function handleChangeText(text) {
        const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
        const isNewCode = code !== form.getValues('totpCode');
        form.setValue('totpCode', code);
        if (isNewCode && code.length === CODE_LENGTH) {
            onComplete();
        }
    }

    return (
        <FormField
            control={form.control}
            name="totpCode"
            rules={{ validate: code => code.length === CODE_LENGTH || t('totpField.incomplete') }}
            label={t('totpField.label')}
            keyboardType="number-pad"
            autoComplete="one-time-code"
            selectTextOnFocus
            onChangeText={handleChangeText}
            inputStyle={styles.input}
            {...fieldProps}
        />
    );
}

const styles = StyleSheet.create({
    input: { fontFamily: fontFamilies.semibold, fontSize: typography.title.fontSize, letterSpacing: 8 },
});
