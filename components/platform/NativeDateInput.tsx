import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { DateInputProps } from '@/contexts/platformComponents';
import { CALENDAR_DATE_FORMAT } from '@/domain/schemas';

/** dayjs parses `YYYY-MM-DD` in local time, as the pickers display it; `new Date` would use UTC. */
function createPickerProps({ value, maximumDate, onChange }: DateInputProps) {
  return {
    mode: 'date' as const,
    value: dayjs(value).toDate(),
    maximumDate: dayjs(maximumDate).endOf('day').toDate(),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(dayjs(date).format(CALENDAR_DATE_FORMAT)),
  };
}

function IosDateInput(props: DateInputProps) {
  return (
    <View style={styles.field}>
      <DateTimePicker
        {...createPickerProps(props)}
        display="compact"
        accessibilityLabel={props.accessibilityLabel}
      />
    </View>
  );
}

function AndroidDateInput(props: DateInputProps) {
  return (
    <Touchable
      accessibilityLabel={props.accessibilityLabel}
      accessibilityValue={{ text: props.displayText }}
      onPress={() => DateTimePickerAndroid.open(createPickerProps(props))}
      style={styles.field}
    >
      <Text variant="body">{props.displayText}</Text>
    </Touchable>
  );
}

export const NativeDateInput = Platform.OS === 'ios' ? IosDateInput : AndroidDateInput;

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
