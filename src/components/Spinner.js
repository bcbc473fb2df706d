import { ActivityIndicator } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useTheme } from '~/global/theme';

export default function Spinner({ color = 'primary', size = 'small', style }) {
    const { t } = useTranslation();
    const { colors } = useTheme();

    return <ActivityIndicator aria-label={t('states.loading')} color={colors[color]} size={size} style={style} />;
}
