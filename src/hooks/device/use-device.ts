import type { DeviceAdapters } from '../../services/device/adapters';
import { useAppServices } from '../data/use-app-services';

export function useDevice(): DeviceAdapters {
  return useAppServices().adapters;
}
