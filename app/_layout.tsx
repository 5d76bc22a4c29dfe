export { CrashScreen as ErrorBoundary } from '@/components/shell/errorScreens';
export { RootLayout as default } from '@/components/shell/RootLayout';

// Puts Home beneath a screen that a cold deep link opens.
export const unstable_settings = { anchor: '(tabs)' };
