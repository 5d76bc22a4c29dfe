import { useWindowDimensions } from 'react-native';

import { DIGIT_WIDTH_EM, TEXT_STYLES } from '@/constants/theme';

import { Text, type TextProps } from './Text';

const MAX_FONT_SCALE = 1.2;

interface FittedAmountProps extends TextProps {
  children: string;
  availableWidth: number;
}

/** A headline amount on one line, made smaller when the currency needs many digits. */
export function FittedAmount({ availableWidth, style, ...props }: FittedAmountProps) {
  const { fontScale } = useWindowDimensions();
  const fontSize = Math.min(
    TEXT_STYLES.display.fontSize * Math.min(fontScale, MAX_FONT_SCALE),
    Math.floor(availableWidth / (props.children.length * DIGIT_WIDTH_EM)),
  );
  return (
    <Text
      {...props}
      variant="display"
      isTabular
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: Math.round(fontSize * 1.2) }, style]}
    />
  );
}
