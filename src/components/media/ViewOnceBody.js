import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Touchable from '~/components/Touchable';

import BubbleLabel from './BubbleLabel';

export default function ViewOnceBody({ message, pressableProps }) {
    const { t } = useTranslation('media');
    const navigation = useNavigation();

    if (message.contentState === 'readable') {
        return (
            <Touchable
                {...pressableProps}
                label={t('viewOnce.open')}
                onPress={() => navigation.navigate('ChatMedia', { messageId: message.id })}
            >
                <BubbleLabel isProminent message={message} icon="numeric-1-circle-outline" label={t('viewOnce.open')} />
            </Touchable>
        );
    }
    if (message.isOutgoing && !message.viewedAt) {
        return <BubbleLabel message={message} icon="numeric-1-circle-outline" label={t('viewOnce.sent')} />;
    }
    return <BubbleLabel message={message} icon="progress-check" label={t('viewOnce.viewed')} />;
}
