import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CATEGORY_TONES } from '@/constants/theme';
import type { Category } from '@/domain/types';
import { useTheme } from '@/hooks/useTheme';

import { CATEGORY_DRAWINGS, type Drawing } from './drawings';

const CANVAS_HEIGHT = 64;

interface IllustrationProps {
  drawing: Drawing;
  color: string;
  height: number;
  canvasWidth?: number;
  strokeWidth?: number;
}

export function Illustration(props: IllustrationProps) {
  const { drawing, color, height, canvasWidth = CANVAS_HEIGHT, strokeWidth = 2.2 } = props;
  const lineProps = {
    stroke: color,
    strokeWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <Svg
      aria-hidden
      width={(height * canvasWidth) / CANVAS_HEIGHT}
      height={height}
      viewBox={`0 0 ${canvasWidth} ${CANVAS_HEIGHT}`}
    >
      <Path d={drawing.tinted} fill={color} fillOpacity={0.22} {...lineProps} />
      <Path d={drawing.outline} fill="none" {...lineProps} />
    </Svg>
  );
}

interface CategoryTileProps {
  category: Category;
  size?: number;
  /** Uses the card colour, for a tile that stands on a tinted surface. */
  isOnTint?: boolean;
}

export function CategoryTile({ category, size = 56, isOnTint }: CategoryTileProps) {
  const { colors, tones } = useTheme();
  const tone = tones[CATEGORY_TONES[category]];
  const backgroundColor = isOnTint ? colors.card : tone.tint;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Illustration drawing={CATEGORY_DRAWINGS[category]} color={tone.text} height={size * 0.76} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: 16 },
});
