import { useFocusEffect } from 'expo-router';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { useFailureToast } from '@/components/ui/useAction';
import { snapMarkup } from '@/domain/markup';
import type { Project } from '@/domain/types';
import { MARKUP_RULE, validateNumber } from '@/domain/validation';
import { useFormatters, useServices, useStores } from '@/hooks/useApp';
import { useFieldErrorFormatter } from '@/hooks/useField';

/** Keeps the slider and the field in step, and saves when either is released. */
export function useMarkupEditor(project: Project) {
  const { projectStore } = useStores();
  const { decimalSeparator } = useServices().locale;
  const { formatFieldValue } = useFormatters();
  const formatFieldError = useFieldErrorFormatter();
  const { showFailure, dismissFailure } = useFailureToast();
  const [dragValue, setDragValue] = useState<number | null>(null);
  const [unsavedText, setUnsavedText] = useState<string | null>(null);

  const text = unsavedText ?? formatFieldValue(project.markupPct);
  const { value, error } = validateNumber(text, decimalSeparator, MARKUP_RULE);
  const committedValue = value === undefined ? project.markupPct : snapMarkup(value);

  function saveMarkup(markupPct: number): void {
    const savedText = formatFieldValue(markupPct);
    setUnsavedText(savedText);
    setDragValue(null);
    dismissFailure();
    void projectStore
      .setMarkup(project.id, markupPct)
      .catch((failure: unknown) => showFailure(failure, () => saveMarkup(markupPct)))
      .then(() => setUnsavedText((current) => (current === savedText ? null : current)));
  }

  function savePendingMarkup(): void {
    // A screen reader moves the slider without releasing it.
    if (dragValue !== null) saveMarkup(dragValue);
    else if (unsavedText !== null && !error) saveMarkup(committedValue);
  }

  // Leaving by gesture does not blur the field first.
  const savePendingMarkupRef = useRef(savePendingMarkup);
  useLayoutEffect(() => {
    savePendingMarkupRef.current = savePendingMarkup;
  });
  useFocusEffect(useCallback(() => () => savePendingMarkupRef.current(), []));

  return {
    markupPct: dragValue ?? committedValue,
    sliderProps: {
      // Feeding the dragged value back to the slider makes it stutter.
      value: committedValue,
      onValueChange: (nextValue: number) => setDragValue(snapMarkup(nextValue)),
      onSlidingComplete: (nextValue: number) => saveMarkup(snapMarkup(nextValue)),
    },
    fieldProps: {
      value: dragValue === null ? text : formatFieldValue(dragValue),
      error: error && dragValue === null ? formatFieldError(error) : undefined,
      onChangeText: (nextText: string) => {
        setDragValue(null);
        setUnsavedText(nextText);
      },
      onBlur: savePendingMarkup,
    },
  };
}
