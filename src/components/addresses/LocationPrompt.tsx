import type { ReactElement } from 'react';
import { usePermission } from '../../hooks/device/usePermission';
import { Notice } from '../shared/Notice';

/** Offers the nearest-address suggestion until the location permission is granted. */
export function LocationPrompt(): ReactElement | null {
  const { status, requestPermission, openSettings } = usePermission('location');
  if (status === 'undetermined') {
    return (
      <Notice
        tone="neutral"
        icon="crosshairs-gps"
        message="Find the address nearest to you. Your location stays on this phone."
        action={{ label: 'Use my location', onPress: requestPermission }}
      />
    );
  }
  if (status === 'denied') {
    return (
      <Notice
        tone="neutral"
        icon="crosshairs-off"
        message="Location is off, so choose an address from the list."
        action={{ label: 'Open Settings', onPress: openSettings }}
      />
    );
  }
  return null;
}
