export { RootLayout as default } from '@/features/shell/RootLayout';

// A screen that a link opens has the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };
