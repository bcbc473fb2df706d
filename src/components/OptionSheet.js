import { View } from 'react-native';

import BottomSheet from './BottomSheet';
import Icon from './Icon';
import SheetRow from './SheetRow';

/** A single choice among `options`, each `{ value, label, description, icon }`. */
export default function OptionSheet({ options, value, onChange, onClose, ...sheetProps }) {
    function selectOption(option) {
        onClose();
        onChange(option.value);
    }

    return (
        <BottomSheet isPadded={false} onClose={onClose} {...sheetProps}>
            <View role="radiogroup">
                {options.map(option => (
                    <SheetRow
                        key={String(option.value)}
                        role="radio"
                        aria-checked={option.value === value}
                        icon={option.icon}
                        title={option.label}
                        subtitle={option.description}
                        trailing={
                            option.value === value ? (
                                <Icon name="check-circle" color="primary" />
                            ) : (
                                <Icon name="circle-outline" color="outline" />
                            )
                        }
                        onPress={() => selectOption(option)}
                    />
                ))}
            </View>
        </BottomSheet>
    );
}
