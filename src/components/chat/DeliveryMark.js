import { useTranslation } from 'react-i18next';

import Icon from '~/components/Icon';

const ICONS_BY_STATE = {
    queued: 'clock-outline',
    sending: 'clock-outline',
    sent: 'circle-outline',
    delivered: 'check',
    read: 'check-all',
    failed: 'alert-circle',
};

export default function DeliveryMark({ deliveryState, ...iconProps }) {
    const { t } = useTranslation('chat');
    const color = { read: 'primary', failed: 'error' }[deliveryState];

    return (
        <Icon
            name={ICONS_BY_STATE[deliveryState]}
            label={t(`delivery.${deliveryState}`)}
            size={15}
            color={color}
            {...iconProps}
        />
    );
}
