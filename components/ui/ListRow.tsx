import { StyleSheet } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';

import { Icon, IconTile, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  trailingIcon?: IconName;
  /** Said after the title, for a state that only the trailing icon shows. */
  stateLabel?: string;
  onPress: () => void;
}

/** A pressable row of a `GroupedCard`. */
export function ListRow(props: ListRowProps) {
  const { icon, tone = 'brand', title, detail, trailingIcon = 'chevron-forward', onPress } = props;
  return (
    <Touchable
      aria-label={[title, detail, props.stateLabel].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <IconTile name={icon} tone={tone} />
      <Column isFlexible gap="xxs">
        <Text variant="label">{title}</Text>
        {detail && (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        )}
      </Column>
      <Icon name={trailingIcon} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
});
