import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Banner from '~/components/Banner';
import { removeAddressTag } from '~/global/addresses';
import { parseMailto } from '~/global/compose/mailto';
import { getSubscriptionName, getUnsubscribeMethod } from '~/global/message/unsubscribe';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { requestUnsubscribe } from '~/store/actions/message';
import { useGetUnsubscribeStateQuery } from '~/store/queries/message';

import LinkSheet from './LinkSheet';
import { useLinkPress } from './useLinkPress';

const APPEARANCES_BY_STATE = {
    subscribed: { icon: 'email-newsletter', actionKey: 'unsubscribe.action' },
    queued: { icon: 'clock-outline' },
    requested: { icon: 'check-circle-outline' },
    failed: { icon: 'alert-outline', tone: 'warning', actionKey: 'actions.retry' },
};

export default function UnsubscribeNotice({ message }) {
    const { t } = useTranslation('message');
    const dispatch = useDispatch();
    const confirm = useConfirm();
    const { handleLinkPress, linkSheetProps } = useLinkPress();
    const method = getUnsubscribeMethod(message);
    const { data: state = 'subscribed' } = useGetUnsubscribeStateQuery(getSubscriptionName(message), { skip: !method });

    function confirmRequest() {
        const recipients = method === 'mailto' ? parseMailto(message.content.unsubscribe.mailto).to : [];
        return confirm({
            title: t('unsubscribe.title', { sender: message.from.name || message.from.address }),
            message: t(`unsubscribe.${method}`, {
                address: removeAddressTag(message.deliveredTo),
                recipients: recipients.map(({ address }) => address).join(', '),
            }),
            confirmLabel: t('unsubscribe.action'),
            isDestructive: false,
        });
    }

    const unsubscribe = useAsyncAction(
        async () => {
            if (method === 'link') {
                handleLinkPress(message.content.unsubscribe.url);
            } else if (await confirmRequest()) {
                await dispatch(requestUnsubscribe(message));
            }
        },
        { area: 'message', showsSnackbar: true },
    );

    if (!method) {
        return null;
    }
    const { icon, tone, actionKey } = APPEARANCES_BY_STATE[state];

    return (
        <>
            <Banner
                isInline
                icon={icon}
                tone={tone}
                message={t(`unsubscribe.${state}`)}
                actionLabel={actionKey && t(actionKey)}
                onAction={() => unsubscribe.run()}
            />
            <LinkSheet {...linkSheetProps} />
        </>
    );
}
