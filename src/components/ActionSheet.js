import BottomSheet from './BottomSheet';
import SheetRow from './SheetRow';

/** `actions` holds `{ icon, label, description, onPress, isDestructive }`; falsy entries are skipped. */
export default function ActionSheet({ actions, header, onClose, ...sheetProps }) {
    function runAction(action) {
        onClose();
        action.onPress();
    }

    return (
        <BottomSheet isPadded={false} onClose={onClose} {...sheetProps}>
            {header}
            {actions.filter(Boolean).map(action => (
                <SheetRow
                    key={action.label}
                    icon={action.icon}
                    title={action.label}
                    subtitle={action.description}
                    isDestructive={action.isDestructive}
                    onPress={() => runAction(action)}
                />
            ))}
        </BottomSheet>
    );
}
