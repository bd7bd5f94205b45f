export { HelpPageScreen as default } from '@/screens/help/HelpPageScreen';
