export { SignInScreen } from './sign-in-screen';
export { SignOutSheet } from './sign-out-sheet';
