import SendFailureNotifier from '~/components/compose/SendFailureNotifier';
import { parseMailto } from '~/global/compose/mailto';
import ComposeScreen from '~/pages/mail/ComposeScreen';
import OutboxScreen from '~/pages/mail/OutboxScreen';

export const composeRoutes = {
    screens: [
        { name: 'Compose', component: ComposeScreen },
        { name: 'Outbox', component: OutboxScreen },
    ],
    resolveLink: url => parseMailto(url) && { name: 'Compose', params: { mailto: url } },
    Root: SendFailureNotifier,
};
