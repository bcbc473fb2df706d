import { StyleSheet, View } from 'react-native';

import { formatInitials } from '~/global/i18n/formatters';
import { getAvatarColors, radii, sizes, useTheme } from '~/global/theme';

import Icon from './Icon';
import Text from './Text';

/** The initials of `name`, or `icon`, on a hue derived from `address`. */
export default function Avatar({ address, name, icon, size = sizes.mailAvatar, style }) {
    const { dark } = useTheme();
    const { background, foreground } = getAvatarColors(address, dark);
    const initialsStyle = { color: foreground, fontSize: Math.round(size * 0.36), lineHeight: Math.round(size * 0.5) };

    return (
        <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: background }, style]}>
            {icon ? (
                <Icon name={icon} size={Math.round(size / 2)} style={{ color: foreground }} />
            ) : (
                <Text weight="semibold" allowFontScaling={false} style={initialsStyle}>
                    {formatInitials(name || address)}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
