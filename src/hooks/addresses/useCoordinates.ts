import { useQuery } from '@tanstack/react-query';
import { DEVICE_QUERY_KEY } from '../../services/core/queryClient';
import { useDevice } from '../../services/device/DeviceProvider';
import type { Coordinates } from '../../services/device/locationSource';
import { usePermission } from '../device/usePermission';

const POSITION_STALE_TIME_MS = 5 * 60 * 1000;

/** The phone's position, or undefined without the location permission or a fix. It never prompts. */
export function useCoordinates(): Coordinates | undefined {
  const { location } = useDevice();
  const isGranted = usePermission('location').status === 'granted';
  const { data } = useQuery({
    queryKey: [...DEVICE_QUERY_KEY, 'coordinates'],
    queryFn: () => location.getCoordinates(),
    enabled: isGranted,
    staleTime: POSITION_STALE_TIME_MS,
  });
  return isGranted ? data : undefined;
}
