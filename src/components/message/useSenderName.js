import { useTranslation } from 'react-i18next';

import { useGetPersonQuery } from '~/store/queries/contacts';

export function useSenderName({ from, isOutgoing, security }) {
    const { t } = useTranslation('message');
    // Outside mail can claim any address, so only a verified signature earns the name that the user gave a contact.
    const { currentData: person } = useGetPersonQuery(from.address, { skip: security !== 'endToEnd' });

    return isOutgoing ? t('me') : person?.name || from.name || from.address || t('unknownSender');
}
