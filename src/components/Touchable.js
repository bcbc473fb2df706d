import { TouchableRipple } from 'react-native-paper';

/** A pressable surface whose ripple is clipped to its corners. `label` is its accessible name. */
export default function Touchable({ label, role = 'button', children, ...pressableProps }) {
    return (
        <TouchableRipple borderless role={role} aria-label={label} {...pressableProps}>
            <>{children}</>
        </TouchableRipple>
    );
}
