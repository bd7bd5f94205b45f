export { SolarScreen as default } from '@/screens/solar/SolarScreen';
