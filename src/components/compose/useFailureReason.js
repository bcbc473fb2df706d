import { useTranslation } from 'react-i18next';

import { formatWrappingAddress } from '~/components/contacts/addressText';
import { canPlanSend, isPlanError } from '~/global/compose/sendChecks';
import { getErrorText } from '~/global/i18n/errorText';
import { usePlanStatus } from '~/hooks/usePlanStatus';

/**
 * Returns a function from a failed outbox item to `{texts, needsPlan}`. `texts` holds one sentence for each recipient
 * that refused the item, or else one for its error.
 */
export function useFailureReason() {
    const { t } = useTranslation('compose');
    const planStatus = usePlanStatus();

    function describeRefusal({ name, address, status }) {
        const wrappingAddress = formatWrappingAddress(address);
        return t(`refusedRecipient.${status}`, { recipient: name ? `${name} (${wrappingAddress})` : wrappingAddress });
    }

    return function getFailureReason({ mail, error }) {
        if (mail?.refusedRecipients.length > 0) {
            return { texts: mail.refusedRecipients.map(describeRefusal), needsPlan: false };
        }
        if (isPlanError(error) && planStatus && canPlanSend(planStatus)) {
            return { texts: [t('outbox.planResolved')], needsPlan: false };
        }
        return { texts: [getErrorText(error, mail ? 'compose' : undefined)], needsPlan: isPlanError(error) };
    };
}
