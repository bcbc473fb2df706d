import { useContext } from 'react';
import { View } from 'react-native';
import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import CountBadge from '~/components/CountBadge';
import Icon from '~/components/Icon';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { makeStyles, maxFontScales, radii, spacing } from '~/global/theme';

import { tabs } from './routes';

// Each of these icons has an `-outline` variant, which an unselected tab shows.
const TAB_ICONS = { Mail: 'email', Chats: 'message-text', Aliases: 'shield-account', Vault: 'safe-square' };

export default function TabBar({ state, navigation, insets }) {
    const styles = useStyles();
    const reportHeight = useContext(BottomTabBarHeightCallbackContext);

    function selectTab(route) {
        // `useScrollToTop` listens for this event.
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name, route.params);
    }

    return (
        <View
            role="tablist"
            style={[styles.bar, { paddingBottom: insets.bottom }]}
            onLayout={event => reportHeight(event.nativeEvent.layout.height)}
        >
            {state.routes.map((route, index) => (
                <TabButton
                    key={route.key}
                    tab={tabs[index]}
                    isSelected={index === state.index}
                    onPress={() => selectTab(route)}
                />
            ))}
        </View>
    );
}

function TabButton({ tab: { name, useBadgeCount = () => 0 }, isSelected, onPress }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const count = useBadgeCount();
    const label = t(`tabs.${name}`);

    return (
        <Touchable
            role="tab"
            label={label}
            aria-selected={isSelected}
            aria-valuetext={count ? t('tabs.unreadCount', { count }) : undefined}
            onPress={onPress}
            style={styles.tab}
        >
            <View style={styles.iconArea}>
                {isSelected && <View style={styles.indicator} />}
                <Icon
                    name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                    color={isSelected ? 'primary' : 'onSurfaceVariant'}
                />
                <CountBadge count={count} style={styles.badge} />
            </View>
            <Text
                variant="caption"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={maxFontScales.bar}
                numberOfLines={1}
            >
                {label}
            </Text>
        </Touchable>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    bar: { flexDirection: 'row', backgroundColor: colors.surface },
    tab: {
        flex: 1,
        alignItems: 'center',
        gap: spacing.xs,
        paddingTop: 10,
        paddingBottom: spacing.sm,
        borderRadius: radii.card,
    },
    iconArea: { alignItems: 'center', justifyContent: 'center', width: 60, height: 32 },
    indicator: { position: 'absolute', inset: 0, borderRadius: radii.card, backgroundColor: colors.primaryContainer },
    badge: { position: 'absolute', top: -5, left: 35 },
}));
