export { AgeingScreen as default } from '@/features/reports';
