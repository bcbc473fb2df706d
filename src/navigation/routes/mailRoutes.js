import MailScreen from '~/pages/mail/MailScreen';
import MailSearchScreen from '~/pages/mail/MailSearchScreen';
import { useCountUnreadMailQuery } from '~/store/queries/mail';

function useUnreadInboxCount() {
    return useCountUnreadMailQuery().data?.inbox ?? 0;
}

export const mailRoutes = {
    tab: { name: 'Mail', component: MailScreen, useBadgeCount: useUnreadInboxCount },
    screens: [{ name: 'MailSearch', component: MailSearchScreen }],
};
