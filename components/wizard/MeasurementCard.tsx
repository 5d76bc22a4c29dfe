import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconButton, TextButton } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { NumberField } from '@/components/ui/Field';
import { IconLine } from '@/components/ui/IconLine';
import { Column, SpreadRow } from '@/components/ui/layout';
import { AmountLine } from '@/components/ui/MoneyRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { PITCH_RULES } from '@/domain/measurement';
import type { RoomText } from '@/domain/rooms';
import { validateNumber } from '@/domain/validation';
import { useFormatters, useServices } from '@/hooks/useApp';
import { useFieldErrorFormatter } from '@/hooks/useField';
import { createBlankRoom } from '@/stores/draftStore';

import { RoomFields } from './RoomFields';
import { useDraftField, useSizeResult, useWizard } from './useWizard';

function PitchFields() {
  const { t } = useTranslation();
  const { draftStore } = useWizard();
  const { decimalSeparator } = useServices().locale;
  const formatFieldError = useFieldErrorFormatter();
  const pitchText = useDraftField('pitchText');
  const pitchUnit = useDraftField('pitchUnit');
  const { error } = validateNumber(pitchText, decimalSeparator, PITCH_RULES[pitchUnit]);
  return (
    <>
      <NumberField
        label={t('wizard.measure.pitch')}
        suffix={t(`wizard.measure.pitchSymbols.${pitchUnit}`)}
        hint={t(`wizard.measure.pitchHints.${pitchUnit}`)}
        error={error && error.code !== 'empty' ? formatFieldError(error) : undefined}
        value={pitchText}
        onChangeText={(text) => draftStore.setMeasurements({ pitchText: text })}
      />
      <SegmentedControl
        label={t('wizard.measure.pitchUnitLabel')}
        options={['degrees', 'risePer12']}
        getOptionLabel={(option) => t(`wizard.measure.pitchUnits.${option}`)}
        value={pitchUnit}
        onChange={(option) => draftStore.setMeasurements({ pitchUnit: option })}
      />
    </>
  );
}

export function MeasurementCard({ isRoof }: { isRoof: boolean }) {
  const { t } = useTranslation();
  const { draftStore } = useWizard();
  const { formatSize } = useFormatters();
  const rooms = useDraftField('rooms');
  const unit = useDraftField('unit');
  const area = useStore(draftStore, draftStore.getMeasuredArea);
  const size = useSizeResult().value;
  const shape = isRoof ? 'roof' : 'room';
  const setRooms = (nextRooms: RoomText[]) => draftStore.setMeasurements({ rooms: nextRooms });

  return (
    <Card>
      <IconLine role="heading" icon="resize" iconTone="brand" variant="label">
        {t(`wizard.measure.${shape}.title`)}
      </IconLine>
      {rooms.map((room, index) => {
        const roomName = t(`wizard.measure.${shape}.name`, { number: index + 1 });
        return (
          <Column key={room.id} gap="xxs">
            {rooms.length > 1 && (
              <SpreadRow>
                <Text variant="label">{roomName}</Text>
                <IconButton
                  icon="remove-circle-outline"
                  label={t('wizard.measure.remove', { name: roomName })}
                  onPress={() => setRooms(rooms.filter((other) => other !== room))}
                />
              </SpreadRow>
            )}
            <RoomFields
              room={room}
              roomName={roomName}
              onChange={(edited) =>
                setRooms(rooms.map((other) => (other === room ? edited : other)))
              }
            />
          </Column>
        );
      })}
      <TextButton
        icon="add"
        label={t(`wizard.measure.${shape}.add`)}
        onPress={() => setRooms([...rooms, createBlankRoom()])}
      />
      {isRoof && <PitchFields />}
      {area !== null && (
        <>
          <Divider />
          <AmountLine label={t(`wizard.measure.${shape}.total`)} value={formatSize(area, unit)} />
          {area !== size && (
            <TextButton label={t('wizard.measure.useTotal')} onPress={() => setRooms(rooms)} />
          )}
        </>
      )}
    </Card>
  );
}
