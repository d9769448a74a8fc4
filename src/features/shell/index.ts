export { AppLayout } from './app-layout';
export { CrashScreen } from './crash-screen';
export { MoreScreen } from './more-screen';
export { RootLayout } from './root-layout';
export { TabsLayout } from './tabs-layout';
