import ListRow from './ListRow';
import SwitchTrack from './SwitchTrack';

export default function SwitchRow({ value, onValueChange, ...rowProps }) {
    return (
        <ListRow
            role="switch"
            aria-checked={value}
            trailing={<SwitchTrack value={value} />}
            onPress={() => onValueChange(!value)}
            {...rowProps}
        />
    );
}
