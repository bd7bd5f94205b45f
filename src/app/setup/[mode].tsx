export { SetupRoute as default } from '@/screens/setup/SetupRoute';
