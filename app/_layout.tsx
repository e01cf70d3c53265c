import '../global.css';

export { CrashScreen as ErrorBoundary } from '@/src/components/shell/CrashScreen';
export { RootLayout as default } from '@/src/components/shell/RootLayout';
