import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '~/components/Button';
import { useGetConversationQuery } from '~/store/queries/groups';

/** Opens Group info, which has every way to invite. Renders nothing unless the user is the group's only member. */
export default function AddPeopleButton({ conversationId, style }) {
    const { t } = useTranslation('groups');
    const navigation = useNavigation();
    const { data: group } = useGetConversationQuery(conversationId);

    if (!group?.isAdmin || group.memberCount > 1) {
        return null;
    }
    return (
        <Button
            variant="tonal"
            size="small"
            icon="account-plus-outline"
            label={t('events.addPeople')}
            onPress={() => navigation.navigate('GroupInfo', { conversationId })}
            style={style}
        />
    );
}
