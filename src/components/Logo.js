import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { logoColors } from '~/global/theme';

export default function Logo({ size }) {
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
            <Rect width={96} height={96} rx={24} fill={logoColors.tile} />
            <Rect x={16} y={25} width={64} height={46} rx={8} fill={logoColors.envelope} />
            <Path d="M18.4 27.3A8 8 0 0 1 24 25h48a8 8 0 0 1 5.6 2.3L48 55z" fill={logoColors.flap} />
            <Circle cx={48} cy={51} r={12.5} fill={logoColors.seal} />
            <Path d="M48 44a4 4 0 0 1 2 7.5l1.2 6h-6.4l1.2-6a4 4 0 0 1 2-7.5z" fill={logoColors.flap} />
        </Svg>
    );
}
