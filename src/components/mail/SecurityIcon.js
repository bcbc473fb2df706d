import { useTranslation } from 'react-i18next';

import Icon from '~/components/Icon';
import { tones } from '~/global/theme';

export const SECURITY_APPEARANCES = {
    endToEnd: { icon: 'lock', tone: 'accent' },
    encryptedOnArrival: { icon: 'lock-outline', tone: 'neutral' },
    standard: { icon: 'lock-open-variant-outline', tone: 'warning' },
    keyChanged: { icon: 'shield-alert-outline', tone: 'warning' },
    unreadable: { icon: 'alert-circle-outline', tone: 'error' },
};

export default function SecurityIcon({ security, size = 16 }) {
    const { t } = useTranslation('mail');
    const { icon, tone } = SECURITY_APPEARANCES[security];

    return <Icon name={icon} size={size} color={tones[tone].foreground} label={t(`security.${security}`)} />;
}
