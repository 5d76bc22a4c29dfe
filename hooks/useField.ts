import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  validateNumber,
  validateText,
  type FieldError,
  type FieldResult,
  type NumberRule,
  type TextRule,
} from '@/domain/validation';

import { useFormatters, useServices } from './useApp';

export function useFieldErrorFormatter() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return function formatFieldError(error: FieldError, emptyMessage?: string): string {
    switch (error.code) {
      case 'empty':
        return emptyMessage ?? t('fieldErrors.empty');
      case 'notANumber':
        return t('fieldErrors.notANumber', { example: formatNumber(12.5) });
      case 'tooManyDecimals':
        return error.maxDecimals === 0
          ? t('fieldErrors.noDecimals')
          : t('fieldErrors.tooManyDecimals', { maxDecimals: error.maxDecimals });
      case 'outOfRange':
        return t('fieldErrors.outOfRange', {
          min: formatNumber(error.min),
          max: formatNumber(error.max),
        });
      case 'tooLong':
        return t('fieldErrors.tooLong', { maxLength: error.maxLength, length: error.length });
    }
  };
}

/** Shows the error of `result` once a submit has failed, so half-typed text is not corrected. */
export function useFieldValidation<Value>(result: FieldResult<Value>, emptyMessage?: string) {
  const formatFieldError = useFieldErrorFormatter();
  const [hasFailedSubmit, setHasFailedSubmit] = useState(false);
  const [focusRequestCount, setFocusRequestCount] = useState(0);
  const { value, error } = result;
  const isErrorVisible = error && (hasFailedSubmit || error.code === 'tooLong');

  return {
    /** `undefined` while the text is invalid. */
    value,
    revealError(shouldFocus: boolean) {
      setHasFailedSubmit(true);
      if (shouldFocus) setFocusRequestCount((count) => count + 1);
    },
    errorProps: {
      error: isErrorVisible ? formatFieldError(error, emptyMessage) : undefined,
      focusRequestCount,
    },
  };
}

function useField<Value>(
  initialText: string,
  validate: (text: string) => FieldResult<Value>,
  emptyMessage?: string,
) {
  const [text, setText] = useState(initialText);
  const { errorProps, ...validation } = useFieldValidation(validate(text), emptyMessage);
  return {
    ...validation,
    isDirty: text !== initialText,
    inputProps: { ...errorProps, value: text, onChangeText: setText },
  };
}

export function useTextField(initialText: string, rule: TextRule, emptyMessage?: string) {
  return useField(initialText, (text) => validateText(text, rule), emptyMessage);
}

export function useNumberField(
  initialValue: number | null,
  rule: NumberRule,
  emptyMessage?: string,
) {
  const { decimalSeparator } = useServices().locale;
  const { formatFieldValue } = useFormatters();
  return useField(
    initialValue === null ? '' : formatFieldValue(initialValue),
    (text) => validateNumber(text, decimalSeparator, rule),
    emptyMessage,
  );
}

interface SubmittableField {
  value: unknown;
  revealError: (shouldFocus: boolean) => void;
}

type FieldValues<Fields extends Record<string, SubmittableField>> = {
  [Name in keyof Fields]: Exclude<Fields[Name]['value'], undefined>;
};

/** Returns every field's value, or shows the errors, focuses the first and returns `null`. */
export function submitFields<Fields extends Record<string, SubmittableField>>(
  fields: Fields,
): FieldValues<Fields> | null {
  const invalidFields = Object.values(fields).filter((field) => field.value === undefined);
  invalidFields.forEach((field, index) => field.revealError(index === 0));
  if (invalidFields.length > 0) return null;
  const entries = Object.entries(fields).map(([name, field]) => [name, field.value]);
  return Object.fromEntries(entries) as FieldValues<Fields>;
}
