import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import TextInput from '~/components/TextInput';
import { makeStyles, sizes, spacing } from '~/global/theme';

/** The composer's growing text field. `children` are buttons at its trailing edge. */
export default function ComposerField({ children, ...inputProps }) {
    const { t } = useTranslation('chat');
    const styles = useStyles();

    return (
        <View style={styles.field}>
            <TextInput
                multiline
                aria-label={t('composer.label')}
                placeholder={t('composer.label')}
                autoCapitalize="sentences"
                autoComplete="off"
                style={[styles.input, !children && styles.inputWithoutButtons]}
                {...inputProps}
            />
            {children}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    field: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'flex-end',
        minHeight: sizes.touchTarget,
        borderRadius: sizes.touchTarget / 2,
        backgroundColor: colors.surfaceVariant,
    },
    input: {
        flex: 1,
        alignSelf: 'center',
        maxHeight: 140,
        paddingLeft: spacing.lg,
        paddingVertical: spacing.md,
    },
    inputWithoutButtons: { paddingRight: spacing.lg },
}));
