import { useTranslation } from 'react-i18next';

import ConnectionBanner from '~/components/ConnectionBanner';

/** The connection banner of a form whose request cannot be queued. */
export default function ConnectionRequiredBanner() {
    const { t } = useTranslation('settings');

    return <ConnectionBanner offlineMessage={t('connectionRequired')} />;
}
