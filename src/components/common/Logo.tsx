import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '../../theme/theme';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps) {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={colors.brand} />
      <G
        fill="none"
        stroke={colors.onBrand}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={50} cy={50} r={29} opacity={0.3} />
        <Path d="M50 21A29 29 0 1 1 21 50M50 62V39M39.5 49L50 38.5L60.5 49" />
      </G>
    </Svg>
  );
}
