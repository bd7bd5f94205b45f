export { HelpContentsScreen as default } from '@/screens/help/HelpContentsScreen';
