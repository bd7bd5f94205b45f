export { WakeWordScreen as default } from '@/screens/wakeWord/WakeWordScreen';
