export { BusinessEditorScreen } from './business-editor-screen';
export { BusinessLogo } from './business-logo';
export { OnboardingScreen } from './onboarding-screen';
export { createBusinessUpdateCommand } from './update-command';
