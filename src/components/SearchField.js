import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { makeStyles, radii, sizes, spacing } from '~/global/theme';

import Icon from './Icon';
import IconButton from './IconButton';
import TextInput from './TextInput';

export default function SearchField({ value, onChangeText, placeholder, hasIcon = true, style, ...inputProps }) {
    const { t } = useTranslation();
    const styles = useStyles();

    return (
        <View style={[styles.field, style]}>
            {hasIcon && <Icon name="magnify" size={22} />}
            <TextInput
                role="searchbox"
                aria-label={placeholder}
                placeholder={placeholder}
                value={value}
                onChangeText={onChangeText}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                style={styles.input}
                {...inputProps}
            />
            {Boolean(value) && (
                <IconButton
                    icon="close"
                    size={20}
                    color="onSurfaceVariant"
                    label={t('actions.clearSearch')}
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingLeft: spacing.lg,
        borderRadius: radii.full,
        backgroundColor: colors.surface,
    },
    input: { flex: 1, minHeight: sizes.touchTarget },
}));
