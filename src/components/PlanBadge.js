import { useTranslation } from 'react-i18next';

import { formatDate } from '~/global/i18n/formatters';

import Badge from './Badge';

const TONES_BY_STATE = { trial: 'warning', paid: 'accent', grace: 'warning', expired: 'error' };

/** `status` comes from `usePlanStatus`. */
export default function PlanBadge({ status, style }) {
    const { t } = useTranslation();
    const label = t(`planBadge.${status.state}`, { count: status.daysLeft, date: formatDate(status.endsAt) });

    return <Badge label={label} tone={TONES_BY_STATE[status.state]} style={style} />;
}
