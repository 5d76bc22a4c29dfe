/** A double of @react-native-community/datetimepicker that records the picker last presented. */

interface PickerProps {
  value: Date;
  maximumDate: Date;
  onValueChange: (event: object, date: Date) => void;
}

let presentedPicker: PickerProps | undefined;

function presentPicker(props: PickerProps): null {
  presentedPicker = props;
  return null;
}

export default presentPicker;

export const DateTimePickerAndroid = { open: presentPicker };

export function getPresentedPicker(): PickerProps {
  if (!presentedPicker) {
    throw new Error('No date picker has been presented');
  }
  return presentedPicker;
}

export function resetPicker(): void {
  presentedPicker = undefined;
}
