import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatBytes, formatTimeLeft } from '~/global/i18n/formatters';
import { usePlanStatus } from '~/hooks/usePlanStatus';

import Banner from './Banner';

const NOTICE_APPEARANCES = {
    trial: { icon: 'clock-outline', tone: 'neutral' },
    trialEnding: { icon: 'clock-alert-outline', tone: 'warning' },
    planEnding: { icon: 'clock-alert-outline', tone: 'warning' },
    grace: { icon: 'clock-alert-outline', tone: 'warning' },
    almostFull: { icon: 'database-alert-outline', tone: 'warning' },
    full: { icon: 'database-alert-outline', tone: 'error' },
    expired: { icon: 'alert-circle-outline', tone: 'error' },
};

/**
 * Warns about the plan's end and full storage. With `showsTrial` it also counts down a trial that has no warning.
 * The i18n namespace `area` can override a text.
 */
export default function PlanBanner({ area, showsTrial = false, ...bannerProps }) {
    const { t } = useTranslation(area);
    const navigation = useNavigation();
    const status = usePlanStatus();
    const notice = status?.warning ?? (showsTrial && status?.state === 'trial' ? 'trial' : null);

    if (!notice) {
        return null;
    }
    const message = t(`planBanner.${notice}`, {
        count: status.daysLeft,
        quota: formatBytes(status.account.quotaBytes),
        timeLeft: formatTimeLeft(status.endsAt),
        percent: Math.floor(status.usedFraction * 100),
    });

    return (
        <Banner
            {...NOTICE_APPEARANCES[notice]}
            message={message}
            actionLabel={t('actions.seePlans')}
            onAction={() => navigation.navigate('Subscription')}
            {...bannerProps}
        />
    );
}
