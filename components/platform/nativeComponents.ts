import type { PlatformComponents } from '@/contexts/platformComponents';

import { NativeDateInput } from './NativeDateInput';
import { ReportWebView } from './ReportWebView';

export const NATIVE_COMPONENTS: PlatformComponents = {
  ReportViewer: ReportWebView,
  DateInput: NativeDateInput,
};
