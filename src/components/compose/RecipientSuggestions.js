import Avatar from '~/components/Avatar';
import ListRow from '~/components/ListRow';
import { useSuggestRecipientsQuery } from '~/store/queries/compose';

export default function RecipientSuggestions({ text, excludedAddresses, onSelect }) {
    const { data: suggestions = [] } = useSuggestRecipientsQuery({ text, excludedAddresses });

    return suggestions.map(({ name, address }) => (
        <ListRow
            key={address}
            leading={<Avatar address={address} name={name} size={36} />}
            title={name || address}
            subtitle={name && address}
            subtitleLineCount={1}
            hasChevron={false}
            onPress={() => onSelect({ name, address })}
        />
    ));
}
