export { RootLayout as default } from '../ui/shell/RootLayout';

// A screen opened by a link still has the tabs beneath it to go back to.
export const unstable_settings = { anchor: '(tabs)' };
