export { AppLockProvider } from './app-lock-provider';
export { AppLockRow } from './app-lock-row';
