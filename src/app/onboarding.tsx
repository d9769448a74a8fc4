export { OnboardingScreen as default } from '@/features/business';
