import Avatar from '~/components/Avatar';

export default function ConversationAvatar({ conversation: { id, type, peer }, ...avatarProps }) {
    if (peer) {
        return <Avatar address={peer.address} name={peer.name} {...avatarProps} />;
    }
    return <Avatar address={id} icon={type === 'group' ? 'account-group' : 'account-off-outline'} {...avatarProps} />;
}
