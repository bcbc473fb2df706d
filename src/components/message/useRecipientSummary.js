import { useTranslation } from 'react-i18next';

import { formatRecipientNames, listAddresses } from '~/global/compose/recipients';
import { useGetPeopleQuery } from '~/store/queries/contacts';

/** Returns one line that names the recipients of `message`. In sent mail it uses contact names and sets Bcc apart. */
export function useRecipientSummary({ content, bcc, isOutgoing, deliveredTo }) {
    const { t } = useTranslation('message');
    const visibleRecipients = content ? [...content.to, ...content.cc] : [];
    const { data: people = [] } = useGetPeopleQuery(listAddresses([...visibleRecipients, ...bcc]), { skip: !isOutgoing });

    function formatNames(recipients) {
        const findContactName = address => people.find(person => person.address === address)?.name;
        return formatRecipientNames(
            recipients.map(({ name, address }) => ({ name: findContactName(address) || name, address })),
        );
    }

    const visibleNames = formatNames(visibleRecipients) || deliveredTo;
    return [
        visibleNames && t('toRecipients', { recipients: visibleNames }),
        bcc.length > 0 && t('bccRecipients', { recipients: formatNames(bcc) }),
    ]
        .filter(Boolean)
        .join(' · ');
}
