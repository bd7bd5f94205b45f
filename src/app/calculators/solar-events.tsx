export { SolarEventsRoute as default } from '@/screens/solarTimelapse/SolarEventsRoute';
