import { useController } from 'react-hook-form';

import TextField from './TextField';

/** Binds `component` to the React Hook Form field `name`. `errorText` shows while the field's own `rules` pass. */
export default function FormField({ component: Field = TextField, control, name, rules, errorText, ...fieldProps }) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
        formState: { submitCount },
    } = useController({ control, name, rules });

    return (
        <Field
            ref={ref}
            value={value}
            onChangeText={onChange}
            // An empty field is validated only on submit, so that leaving an autofocused one shows no error.
            onBlur={value ? onBlur : undefined}
            errorText={fieldState.error?.message ?? errorText}
            submitCount={submitCount}
            {...fieldProps}
        />
    );
}

/** Returns the props that make the keyboard's return key move to the field `nextName` of `form`. */
export function getNextFieldProps(form, nextName) {
    return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName) };
}
