import { getErrorText } from '~/global/i18n/errorText';

import { useAsyncAction } from './useAsyncAction';

/**
 * Extends `useAsyncAction` with `submit`, which validates the React Hook Form `form` and then awaits `onSubmit(values)`.
 * An error whose code is in `fieldNamesByErrorCode` shows beside that field instead of becoming `errorText`.
 */
export function useFormSubmission(form, onSubmit, { area, fieldNamesByErrorCode = {} } = {}) {
    async function submitValues(values) {
        try {
            await onSubmit(values);
        } catch (error) {
            const fieldName = fieldNamesByErrorCode[error.code];
            if (!fieldName) {
                throw error;
            }
            form.setError(fieldName, { message: getErrorText(error, area) }, { shouldFocus: true });
        }
    }

    const { run, ...actionState } = useAsyncAction(submitValues, { area });
    return { ...actionState, submit: form.handleSubmit(run) };
}
