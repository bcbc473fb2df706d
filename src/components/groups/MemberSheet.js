import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ActionSheet from '~/components/ActionSheet';

/** The actions for one other `member` of a group. Promotion and removal need `canManage`. */
export default function MemberSheet({ member, canManage, onStartChat, onPromote, onRemove, ...sheetProps }) {
    const { t } = useTranslation('groups');
    const navigation = useNavigation();
    const { address } = member;

    return (
        <ActionSheet
            {...sheetProps}
            title={member.displayName}
            description={address}
            actions={[
                { icon: 'message-outline', label: t('member.message'), onPress: onStartChat },
                {
                    icon: 'account-outline',
                    label: t('member.view'),
                    onPress: () => navigation.navigate('Contact', { address }),
                },
                {
                    icon: 'shield-check-outline',
                    label: t('member.verify'),
                    onPress: () => navigation.navigate('SafetyNumber', { address }),
                },
                canManage &&
                    member.role !== 'admin' && {
                        icon: 'account-key-outline',
                        label: t('member.promote'),
                        onPress: onPromote,
                    },
                canManage && {
                    icon: 'account-remove-outline',
                    label: t('member.remove'),
                    isDestructive: true,
                    onPress: onRemove,
                },
            ]}
        />
    );
}
