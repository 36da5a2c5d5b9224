export { RootNavigator as default } from '@/components/shell/RootNavigator';
export { FailureScreen as ErrorBoundary } from '@/components/shell/FailureScreen';
