import Svg, { Path, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const { ink, amber, white } = BRAND_COLORS;

export function BrandMark({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect x={1} y={1} width={94} height={94} rx={26} fill={ink} stroke={colors.line} />
      <Path d="M48 22 73 40H23Z" fill={white} />
      <Path d="M27 43h25v12H27zM27 58h14v12H27z" fill={amber} />
      <Path d="M55 43h14v12H55zM44 58h25v12H44z" fill={white} />
    </Svg>
  );
}
