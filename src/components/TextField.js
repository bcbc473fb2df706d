import { useContext, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { makeStyles, radii, sizes, spacing } from '~/global/theme';

import FieldMessage from './FieldMessage';
import { RevealFieldContext } from './FormScrollView';
import Text from './Text';
import TextInput from './TextInput';

/**
 * A labelled input. At most one of `errorText`, `successText` and `helperText` shows, in that order. While it is focused,
 * a change of `errorText` or `submitCount` scrolls its form to it.
 */
export default function TextField({
    label,
    errorText,
    successText,
    helperText,
    submitCount,
    suffix,
    trailing,
    onFocus,
    onBlur,
    style,
    inputStyle,
    children,
    ...inputProps
}) {
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    const fieldRef = useRef(null);
    const revealField = useContext(RevealFieldContext);

    useEffect(() => {
        if (isFocused) {
            revealField(fieldRef.current);
        }
    }, [isFocused, errorText, submitCount, revealField]);

    function handleFocus(event) {
        setIsFocused(true);
        onFocus?.(event);
    }

    function handleBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
    }

    return (
        <View ref={fieldRef} collapsable={false} style={[styles.field, style]}>
            <Text variant="secondary" weight="medium" color="onSurfaceVariant" aria-hidden style={styles.label}>
                {label}
            </Text>
            <View style={[styles.frame, isFocused && styles.focusedFrame, Boolean(errorText) && styles.invalidFrame]}>
                <TextInput
                    aria-label={label}
                    onFocus={handleFocus}
                    onBlur={handleBlur}
                    style={[
                        styles.input,
                        inputProps.multiline && styles.multilineInput,
                        Boolean(suffix || trailing) && styles.adjoinedInput,
                        inputProps.readOnly && styles.readOnlyInput,
                        inputStyle,
                    ]}
                    {...inputProps}
                />
                {Boolean(suffix) && (
                    <Text color="onSurfaceVariant" numberOfLines={1} style={styles.suffix}>
                        {suffix}
                    </Text>
                )}
                {trailing}
            </View>
            {children}
            <FieldMessage errorText={errorText} successText={successText} helperText={helperText} />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    field: { gap: spacing.sm },
    label: { paddingHorizontal: spacing.xs },
    // Padding and border add up to 2 in both states, so focusing does not move the text.
    frame: {
        flexDirection: 'row',
        alignItems: 'center',
        padding: 1,
        borderWidth: 1,
        borderColor: colors.outlineVariant,
        borderRadius: radii.field,
        backgroundColor: colors.fieldFill,
    },
    focusedFrame: { padding: 0, borderWidth: 2, borderColor: colors.primary },
    invalidFrame: { borderColor: colors.error },
    input: { flex: 1, minHeight: sizes.field - 4, paddingLeft: spacing.lg, paddingRight: spacing.lg },
    readOnlyInput: { color: colors.onSurfaceVariant },
    adjoinedInput: { paddingRight: spacing.xs },
    multilineInput: {
        minHeight: sizes.field * 2,
        paddingTop: spacing.lg,
        paddingBottom: spacing.lg,
        textAlignVertical: 'top',
    },
    suffix: { maxWidth: '55%', paddingRight: spacing.lg },
}));
