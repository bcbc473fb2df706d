import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormField, { getNextFieldProps } from '~/components/FormField';
import FormScreen from '~/components/FormScreen';
import SubmitButton from '~/components/SubmitButton';
import { splitRecoveryWords } from '~/global/security/recoveryCode';
import { useFormSubmission } from '~/hooks/useFormSubmission';

/** The step that asks for the words at `recoveryCode.checkIndexes`, then awaits `onConfirmed`. */
export default function RecoveryCodeCheck({ recoveryCode, submitLabel, onConfirmed, ...screenProps }) {
    const { t } = useTranslation('auth');
    const { words, checkIndexes } = recoveryCode;
    const form = useForm({ defaultValues: { answers: checkIndexes.map(() => '') } });
    const confirmation = useFormSubmission(form, () => onConfirmed(), { area: 'auth' });

    function validateAnswer(answer, wordIndex) {
        return (
            splitRecoveryWords(answer).join(' ') === words[wordIndex] ||
            t('recoveryCheck.wrongWord', { position: wordIndex + 1 })
        );
    }

    return (
        <FormScreen
            title={t('recoveryCheck.title')}
            description={t('recoveryCheck.description')}
            footer={<SubmitButton label={submitLabel} action={confirmation} onPress={confirmation.submit} />}
            {...screenProps}
        >
            {checkIndexes.map((wordIndex, fieldIndex) => (
                <FormField
                    key={wordIndex}
                    control={form.control}
                    name={`answers.${fieldIndex}`}
                    rules={{
                        required: t('recoveryCheck.missingWord', { position: wordIndex + 1 }),
                        validate: answer => validateAnswer(answer, wordIndex),
                    }}
                    label={t('recoveryCheck.word', { position: wordIndex + 1 })}
                    autoFocus={fieldIndex === 0}
                    autoCapitalize="none"
                    autoCorrect={false}
                    autoComplete="off"
                    {...(fieldIndex < checkIndexes.length - 1
                        ? getNextFieldProps(form, `answers.${fieldIndex + 1}`)
                        : { returnKeyType: 'done', onSubmitEditing: confirmation.submit })}
                />
            ))}
        </FormScreen>
    );
}
