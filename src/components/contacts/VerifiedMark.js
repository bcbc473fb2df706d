import { useTranslation } from 'react-i18next';

import Icon from '~/components/Icon';

export default function VerifiedMark({ size = 16 }) {
    const { t } = useTranslation('contacts');

    return <Icon name="check-decagram" size={size} color="primary" label={t('verified')} />;
}
