export { ModesScreen as default } from '@/screens/modes/ModesScreen';
