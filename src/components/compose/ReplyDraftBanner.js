import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import { FOLDER_ICONS } from '~/components/mail/folderIcons';
import { useFindReplyDraftIdQuery } from '~/store/queries/compose';

/** Opens the saved draft of a reply to one of `messages`, if there is one. */
export default function ReplyDraftBanner({ messages }) {
    const { t } = useTranslation('compose');
    const navigation = useNavigation();
    const { currentData: draftId } = useFindReplyDraftIdQuery(messages.map(message => message.content?.messageId));

    if (!draftId) {
        return null;
    }
    return (
        <Banner
            icon={FOLDER_ICONS.drafts}
            message={t('drafts.continueReply')}
            onPress={() => navigation.navigate('Compose', { draftId })}
        />
    );
}
