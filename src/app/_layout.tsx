export { RootLayout as default } from '@/screens/navigation/RootLayout';

export const unstable_settings = { anchor: '(tabs)' };
