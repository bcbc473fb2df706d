import { View } from 'react-native';
import { DrawerActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { makeStyles, maxFontScales, sizes, spacing } from '~/global/theme';

import IconButton from './IconButton';
import Text from './Text';

const LEADING_BUTTONS = {
    back: { icon: 'arrow-left', labelKey: 'actions.back' },
    close: { icon: 'close', labelKey: 'actions.close' },
    menu: { icon: 'menu', labelKey: 'actions.openMenu' },
};

/** `actions` holds the props of each icon button; falsy entries are skipped. `children` replace the title. */
export default function Header({
    leading = 'back',
    onLeadingPress,
    title,
    subtitle,
    actions = [],
    trailing,
    hasDivider = false,
    style,
    children,
}) {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const isTopLevel = leading === 'menu';
    const navigateByDefault = () => (isTopLevel ? navigation.dispatch(DrawerActions.openDrawer()) : navigation.goBack());

    return (
        <View style={[styles.header, hasDivider && styles.divider, style]}>
            {leading && (
                <IconButton
                    icon={LEADING_BUTTONS[leading].icon}
                    label={t(LEADING_BUTTONS[leading].labelKey)}
                    onPress={onLeadingPress ?? navigateByDefault}
                />
            )}
            {children ? (
                <View style={styles.customContent}>{children}</View>
            ) : (
                <View style={styles.titles}>
                    {Boolean(title) && (
                        <Text
                            variant={isTopLevel ? 'title' : 'heading'}
                            role="heading"
                            numberOfLines={1}
                            maxFontSizeMultiplier={maxFontScales.bar}
                        >
                            {title}
                        </Text>
                    )}
                    {Boolean(subtitle) && (
                        <Text
                            variant="caption"
                            color="onSurfaceVariant"
                            numberOfLines={1}
                            maxFontSizeMultiplier={maxFontScales.bar}
                        >
                            {subtitle}
                        </Text>
                    )}
                </View>
            )}
            {actions.filter(Boolean).map(action => (
                <IconButton key={action.label} {...action} />
            ))}
            {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    header: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.header, paddingHorizontal: spacing.xs },
    divider: { borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
    customContent: { flex: 1 },
    titles: { flex: 1, paddingHorizontal: spacing.sm },
    trailing: { marginLeft: spacing.xs, marginRight: spacing.md },
}));
