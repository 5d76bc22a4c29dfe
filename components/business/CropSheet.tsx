import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/FormSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { CROP_SHAPES, getShapeCrop, type CropShape } from '@/domain/crop';
import { calculateLogoSize } from '@/domain/logo';
import { useServices, useStores } from '@/hooks/useApp';
import type { PickedImage } from '@/services/types';

import { CropEditor } from './CropEditor';

interface CropSheetProps {
  image: PickedImage;
  onUnreadable: () => void;
}

export function CropSheet({ image, onUnreadable }: CropSheetProps) {
  const { t } = useTranslation();
  const { imageLibrary } = useServices();
  const { businessStore } = useStores();
  const [shape, setShape] = useState<CropShape | null>('whole');
  const [crop, setCrop] = useState(() => getShapeCrop(image, 'whole'));

  function saveLogo() {
    return imageLibrary
      .renderPng(image.uri, crop, calculateLogoSize(crop))
      .then(businessStore.setLogo, onUnreadable);
  }

  return (
    <FormSheet
      title={t('business.crop.title')}
      saveLabel={t('business.crop.save')}
      isDirty={false}
      onSubmit={saveLogo}
    >
      <CropEditor
        image={image}
        crop={crop}
        onChange={(draggedCrop) => {
          setShape(null);
          setCrop(draggedCrop);
        }}
      />
      <SegmentedControl
        label={t('business.crop.shapeLabel')}
        options={CROP_SHAPES}
        getOptionLabel={(option) => t(`business.crop.shapes.${option}`)}
        value={shape}
        onChange={(option) => {
          setShape(option);
          setCrop(getShapeCrop(image, option));
        }}
      />
      <Text variant="caption" tone="secondary" isCentered>
        {t('business.crop.hint')}
      </Text>
    </FormSheet>
  );
}
