export { AccountantScreen as default } from '@/features/accountant';
