import { useRef } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';

import { BRAND_COLORS, RADIUS, SIZES } from '@/constants/theme';
import { CROP_CORNERS, dragCrop, type CropHandle } from '@/domain/crop';
import type { CropRegion } from '@/domain/logo';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useTheme } from '@/hooks/useTheme';
import type { PickedImage } from '@/services/types';

const MAX_IMAGE_HEIGHT = 220;
/** Leaves room for the corner handles, since Android ignores touches outside a parent. */
const MARGIN = SIZES.touchTarget / 2;

interface DragSurfaceProps extends ViewProps {
  crop: CropRegion;
  /** Receives the region at the start of the drag, and the distance since then in points. */
  onDrag: (startCrop: CropRegion, distance: { x: number; y: number }) => void;
}

function DragSurface({ crop, onDrag, ...viewProps }: DragSurfaceProps) {
  const startRef = useRef({ crop, x: 0, y: 0 });
  return (
    <View
      {...viewProps}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        startRef.current = { crop, x: nativeEvent.pageX, y: nativeEvent.pageY };
        // Stops the native scroll view from taking over the drag.
        return true;
      }}
      onResponderMove={({ nativeEvent }) => {
        const start = startRef.current;
        onDrag(start.crop, { x: nativeEvent.pageX - start.x, y: nativeEvent.pageY - start.y });
      }}
    />
  );
}

interface CropEditorProps {
  image: PickedImage;
  crop: CropRegion;
  onChange: (crop: CropRegion) => void;
}

/** For touch only: the shape buttons beside it crop without dragging. */
export function CropEditor({ image, crop, onChange }: CropEditorProps) {
  const { colors } = useTheme();
  const maxWidth = useContentWidth() - 2 * MARGIN;
  const scale = Math.min(maxWidth / image.width, MAX_IMAGE_HEIGHT / image.height);
  const imageSize = { width: image.width * scale, height: image.height * scale };
  const left = crop.originX * scale;
  const top = crop.originY * scale;
  const width = crop.width * scale;
  const height = crop.height * scale;

  const getDragProps = (handle: CropHandle): DragSurfaceProps => ({
    crop,
    testID: `crop-${handle}`,
    onDrag: (startCrop, { x, y }) =>
      onChange(dragCrop(image, startCrop, handle, { x: x / scale, y: y / scale })),
  });

  return (
    <View aria-hidden style={[styles.container, { backgroundColor: colors.fill }]}>
      <View style={styles.canvas}>
        <Image source={{ uri: image.uri }} style={[styles.image, imageSize]} />
        <View
          style={[
            styles.overlay,
            imageSize,
            {
              borderLeftWidth: left,
              borderTopWidth: top,
              borderRightWidth: Math.max(0, imageSize.width - left - width),
              borderBottomWidth: Math.max(0, imageSize.height - top - height),
            },
          ]}
        />
        <DragSurface
          {...getDragProps('area')}
          style={[
            styles.area,
            { left: left + MARGIN, top: top + MARGIN, width, height, borderColor: colors.brand },
          ]}
        />
        {CROP_CORNERS.map((corner) => (
          <DragSurface
            key={corner}
            {...getDragProps(corner)}
            style={[
              styles.corner,
              {
                left: corner.endsWith('Left') ? left : left + width,
                top: corner.startsWith('top') ? top : top + height,
              },
            ]}
          >
            <View style={[styles.handle, { backgroundColor: colors.brand }]} />
          </DragSurface>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', borderRadius: RADIUS.lg },
  canvas: { padding: MARGIN },
  image: { backgroundColor: BRAND_COLORS.white },
  overlay: {
    position: 'absolute',
    left: MARGIN,
    top: MARGIN,
    borderColor: `${BRAND_COLORS.ink}99`,
  },
  area: { position: 'absolute', borderWidth: 2 },
  corner: {
    position: 'absolute',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: BRAND_COLORS.white,
  },
});
