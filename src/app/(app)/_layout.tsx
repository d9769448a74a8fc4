export { AppLayout as default } from '@/features/shell';

// A deep link opens with the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
