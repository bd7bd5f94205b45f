import { getSensorGeometry, type SensorGeometry } from '@/domain/calculators/sensorFormat';
import { useAppSelector } from '@/store/hooks';

export function useSensorGeometry(): SensorGeometry {
  const { sensorFormat, customCocMm } = useAppSelector((state) => state.settings);
  return getSensorGeometry(sensorFormat, customCocMm);
}
