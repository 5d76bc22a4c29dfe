import { useTranslation } from 'react-i18next';

import { ErrorText, NumberField } from '@/components/ui/Field';
import { Column, Grid, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { validateLength, type LengthText } from '@/domain/measurement';
import { isBlankLength, type RoomText } from '@/domain/rooms';
import { useServices } from '@/hooks/useApp';
import { useFieldErrorFormatter } from '@/hooks/useField';

import { useDraftField } from './useWizard';

interface LengthFieldProps {
  side: 'length' | 'width';
  roomName: string;
  value: LengthText;
  onChange: (value: LengthText) => void;
}

function LengthField({ side, roomName, value, onChange }: LengthFieldProps) {
  const { t } = useTranslation();
  const { decimalSeparator } = useServices().locale;
  const formatFieldError = useFieldErrorFormatter();
  const units =
    useDraftField('unit') === 'ft2' ? (['feet', 'inches'] as const) : (['metres'] as const);
  const error = isBlankLength(value) ? undefined : validateLength(value, decimalSeparator).error;
  const sideLabel = t(`wizard.measure.${side}`);

  return (
    <Column gap="xs">
      <Text aria-hidden variant="captionBold" tone="secondary">
        {sideLabel}
      </Text>
      <Row gap="sm">
        {units.map((unit) => {
          const part = unit === 'inches' ? 'inches' : 'major';
          return (
            <Column key={unit} isFlexible>
              <NumberField
                isLabelHidden
                label={`${roomName}, ${sideLabel}, ${t(`wizard.measure.unitNames.${unit}`)}`}
                suffix={t(`wizard.measure.unitSymbols.${unit}`)}
                value={value[part]}
                onChangeText={(text) => onChange({ ...value, [part]: text })}
              />
            </Column>
          );
        })}
      </Row>
      {error && <ErrorText message={formatFieldError(error)} />}
    </Column>
  );
}

interface RoomFieldsProps {
  room: RoomText;
  roomName: string;
  onChange: (room: RoomText) => void;
}

export function RoomFields({ room, roomName, onChange }: RoomFieldsProps) {
  const hasInches = useDraftField('unit') === 'ft2';
  return (
    <Grid minCellWidth={hasInches ? 216 : 110}>
      {(['length', 'width'] as const).map((side) => (
        <LengthField
          key={side}
          side={side}
          roomName={roomName}
          value={room[side]}
          onChange={(value) => onChange({ ...room, [side]: value })}
        />
      ))}
    </Grid>
  );
}
