import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import { getConversationTitle } from '~/components/groups/conversationText';

/** Names the latest of the pending `requests`. It opens that request if it is the only one, and otherwise their list. */
export default function RequestsBanner({ requests }) {
    const { t } = useTranslation('chat');
    const navigation = useNavigation();
    const [latestRequest, ...otherRequests] = requests;
    const route = otherRequests.length > 0 ? ['MessageRequests'] : ['Chat', { conversationId: latestRequest.id }];

    return (
        <Banner
            icon="message-question-outline"
            tone={requests.some(request => request.unreadCount > 0) ? 'accent' : 'neutral'}
            message={t('requests.count', { count: requests.length })}
            detail={t('requests.senders', { name: getConversationTitle(t, latestRequest), count: otherRequests.length })}
            onPress={() => navigation.navigate(...route)}
        />
    );
}
