import type { ComponentType } from 'react';

export interface ReportViewerProps {
  html: string;
  accessibilityLabel: string;
}

export interface DateInputProps {
  /** Calendar dates, `YYYY-MM-DD`. */
  value: string;
  maximumDate: string;
  /** `value` as the user reads it. */
  displayText: string;
  accessibilityLabel: string;
  onChange: (value: string) => void;
}

/** Components that need a native module, supplied by the entry point beside the services. */
export interface PlatformComponents {
  ReportViewer: ComponentType<ReportViewerProps>;
  DateInput: ComponentType<DateInputProps>;
}
