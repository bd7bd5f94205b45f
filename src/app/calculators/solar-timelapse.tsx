export { SolarTimelapseRoute as default } from '@/screens/solarTimelapse/SolarTimelapseRoute';
