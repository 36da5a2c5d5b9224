export { SignedInNavigator as default } from '@/components/shell/SignedInNavigator';

/** Puts the tabs under a screen that a link opens, so that Back leads to Fleet. */
export const unstable_settings = { anchor: '(tabs)' };
