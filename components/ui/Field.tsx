import {
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FONTS, RADIUS, SIZES, SPACING, TEXT_STYLES } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { IconLine } from './IconLine';
import { Column, SpreadRow } from './layout';
import { FocusedFieldContext } from './ScrollArea';
import { Text } from './Text';

export function ErrorText({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <IconLine role="alert" icon="alert-circle" iconTone="red" variant="caption" tone="red">
      {message}
    </IconLine>
  );
}

interface FieldFrameProps {
  label?: string;
  isOptional?: boolean;
  /** Shown under the field when there is no error. */
  hint?: string;
  error?: string;
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, outline and message around an input. */
export function FieldFrame(props: FieldFrameProps) {
  const { label, isOptional, hint, error, isFocused, children } = props;
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const activeColor = error ? tones.red.solid : isFocused && colors.brand;
  return (
    <Column gap="xs">
      {label && (
        <SpreadRow aria-hidden>
          <Text variant="captionBold" tone="secondary">
            {label}
          </Text>
          {isOptional && (
            <Text variant="caption" tone="secondary">
              {t('optional')}
            </Text>
          )}
        </SpreadRow>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor: activeColor || colors.outline },
          activeColor ? { boxShadow: `inset 0 0 0 1px ${activeColor}` } : undefined,
        ]}
      >
        {children}
      </View>
      {error && <ErrorText message={error} />}
      {hint && !error && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export interface TextFieldProps
  extends TextInputProps, Pick<FieldFrameProps, 'isOptional' | 'hint' | 'error'> {
  label: string;
  isLabelHidden?: boolean;
  suffix?: string;
  /** Rendered inside the outline, after the input. */
  children?: ReactNode;
  /** The field takes the focus each time this increases. */
  focusRequestCount?: number;
}

export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, isOptional, hint, error, suffix, children, ...rest } = props;
  const { focusRequestCount, onBlur, style, ...inputProps } = rest;
  const { colors } = useTheme();
  const setFocusedField = use(FocusedFieldContext);
  const fieldRef = useRef<ComponentRef<typeof View>>(null);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);

  // A field that already has the focus gets no focus event, and must still scroll into view.
  const focusAndReveal = useEffectEvent(() => {
    inputRef.current?.focus();
    setFocusedField(fieldRef.current);
  });
  useEffect(() => {
    if (focusRequestCount) focusAndReveal();
  }, [focusRequestCount]);

  return (
    <View
      ref={fieldRef}
      collapsable={false}
      onLayout={() => isFocused && setFocusedField(fieldRef.current)}
    >
      <FieldFrame
        label={isLabelHidden ? undefined : label}
        {...{ isOptional, hint, error, isFocused }}
      >
        <TextInput
          ref={inputRef}
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondary}
          returnKeyType={inputProps.multiline ? undefined : 'done'}
          onFocus={() => {
            setIsFocused(true);
            setFocusedField(fieldRef.current);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            setFocusedField(null);
            onBlur?.(event);
          }}
          {...inputProps}
          style={[
            styles.input,
            suffix ? styles.beforeSuffix : undefined,
            inputProps.multiline && styles.multiline,
            { color: inputProps.readOnly ? colors.secondary : colors.text },
            style,
          ]}
        />
        {suffix && (
          <Text aria-hidden tone="secondary" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {children}
      </FieldFrame>
    </View>
  );
}

export function NumberField({ style, ...props }: TextFieldProps) {
  return (
    <TextField inputMode="decimal" autoCorrect={false} {...props} style={[styles.number, style]} />
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  beforeSuffix: { paddingRight: SPACING.xs },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  number: { fontFamily: FONTS.semibold },
  suffix: { paddingRight: SPACING.md },
});

/** The text style of an input, for one that has its own frame. */
export const INPUT_STYLE = styles.input;
