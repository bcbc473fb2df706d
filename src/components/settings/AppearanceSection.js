import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Icon from '~/components/Icon';
import ListSection from '~/components/ListSection';
import OptionRow from '~/components/OptionRow';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { ACCENT_NAMES, getAccentColors, radii, sizes, spacing, useTheme } from '~/global/theme';
import { usePreference } from '~/hooks/usePreference';

const THEME_MODE_ICONS = { system: 'cellphone', light: 'white-balance-sunny', dark: 'weather-night' };

export default function AppearanceSection() {
    const { t } = useTranslation('settings');
    const [themeMode, setThemeMode] = usePreference('themeMode');
    const options = Object.entries(THEME_MODE_ICONS).map(([value, icon]) => ({
        value,
        icon,
        label: t(`appearance.themeModes.${value}`),
    }));

    return (
        <ListSection title={t('appearance.title')}>
            <OptionRow
                icon="theme-light-dark"
                title={t('appearance.theme')}
                options={options}
                value={themeMode}
                onChange={setThemeMode}
            />
            <AccentRow />
        </ListSection>
    );
}

function AccentRow() {
    const { t } = useTranslation('settings');
    const { dark } = useTheme();
    const [accent, setAccent] = usePreference('accent');
    const getSwatchColor = accentName => ({ backgroundColor: getAccentColors(accentName, dark ? 'dark' : 'light').primary });

    return (
        <View style={styles.accentRow}>
            <Icon name="palette-outline" size={22} />
            <Text weight="medium" style={styles.accentTitle}>
                {t('appearance.accent')}
            </Text>
            <View role="radiogroup" style={styles.swatches}>
                {ACCENT_NAMES.map(accentName => (
                    <Touchable
                        key={accentName}
                        role="radio"
                        label={t(`appearance.accents.${accentName}`)}
                        aria-checked={accentName === accent}
                        onPress={() => setAccent(accentName)}
                        style={styles.swatchButton}
                    >
                        <View style={[styles.swatch, getSwatchColor(accentName)]}>
                            {accentName === accent && <Icon name="check" size={18} color="onPrimary" />}
                        </View>
                    </Touchable>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    accentRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
    },
    accentTitle: { flexGrow: 1, marginLeft: 14, marginVertical: spacing.md },
    swatches: { flexDirection: 'row', marginLeft: 'auto' },
    swatchButton: {
        alignItems: 'center',
        justifyContent: 'center',
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        borderRadius: radii.full,
    },
    swatch: { alignItems: 'center', justifyContent: 'center', width: 28, height: 28, borderRadius: radii.full },
});
