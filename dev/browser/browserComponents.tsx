import { useState, type CSSProperties } from 'react';

import type {
  DateInputProps,
  PlatformComponents,
  ReportViewerProps,
} from '@/contexts/platformComponents';
import { useTheme } from '@/hooks/useTheme';

function ReportFrame({ html, accessibilityLabel }: ReportViewerProps) {
  return <iframe sandbox="" srcDoc={html} title={accessibilityLabel} style={styles.frame} />;
}

function BrowserDateInput({ value, maximumDate, accessibilityLabel, onChange }: DateInputProps) {
  const { colors, scheme } = useTheme();
  // Typing passes through empty values and years such as 0002, which `onChange` must not receive.
  const [draft, setDraft] = useState<string | null>(null);

  return (
    <input
      type="date"
      required
      aria-label={accessibilityLabel}
      value={draft ?? value}
      min="1900-01-01"
      max={maximumDate}
      onChange={({ target }) => {
        const isComplete = !target.validity.valueMissing && !target.validity.rangeUnderflow;
        setDraft(isComplete ? null : target.value);
        if (isComplete) {
          onChange(target.value);
        }
      }}
      onBlur={() => setDraft(null)}
      style={{ ...styles.dateInput, color: colors.text, colorScheme: scheme }}
    />
  );
}

export const BROWSER_COMPONENTS: PlatformComponents = {
  ReportViewer: ReportFrame,
  DateInput: BrowserDateInput,
};

const styles = {
  frame: { flex: 1, width: '100%', border: 0, backgroundColor: 'white' },
  dateInput: {
    flexGrow: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: '0 16px',
    border: 0,
    borderRadius: 'inherit',
    backgroundColor: 'transparent',
    fontFamily: 'Inter_400Regular',
    fontSize: 17,
  },
} satisfies Record<string, CSSProperties>;
