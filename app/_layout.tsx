export { CrashScreen as ErrorBoundary } from '@features/shell/RecoveryScreen';
export { RootStack as default } from '@features/shell/RootStack';

/** Puts the list under a screen that a link opened, so that Back has somewhere to go. */
export const unstable_settings = { anchor: 'index' };
