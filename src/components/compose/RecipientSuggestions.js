import Avatar from '~/components/Avatar';
import ListRow from '~/components/ListRow';

export default function RecipientSuggestions({ suggestions, onSelect }) {
    return suggestions.map(({ recipient, displayName }) => (
        <ListRow
            key={recipient.address}
            leading={<Avatar address={recipient.address} name={displayName} size={36} />}
            title={displayName || recipient.address}
            subtitle={displayName && recipient.address}
            subtitleLineCount={1}
            hasChevron={false}
            onPress={() => onSelect(recipient)}
        />
    ));
}
