import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { usePermission } from '../../hooks/device/usePermission';
import { useDevice } from '../../services/device/DeviceProvider';
import type { Coordinates } from '../../services/device/locationSource';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { ListRow } from '../shared/ListRow';
import { Notice } from '../shared/Notice';
import { TextLink } from '../shared/TextLink';

interface CoordinatesFieldProps {
  value: Coordinates | null;
  onChange: (coordinates: Coordinates | null) => void;
}

export function CoordinatesField({ value, onChange }: CoordinatesFieldProps): ReactElement {
  const { location } = useDevice();
  const { status, requestPermission, openSettings } = usePermission('location');
  const locate = useMutation({
    mutationFn: async () => {
      if ((await requestPermission()) === 'granted') {
        onChange(await location.getCoordinates());
      }
    },
  });

  if (value) {
    return (
      <Card>
        <ListRow
          icon="map-marker-check-outline"
          iconTone="success"
          title="Location added"
          subtitle={`${value.lat.toFixed(4)}, ${value.lng.toFixed(4)}`}
          trailing={<TextLink label="Remove" accessibilityLabel="Remove location" onPress={() => onChange(null)} />}
        />
      </Card>
    );
  }
  return (
    <Card>
      <ListRow
        icon="map-marker-radius-outline"
        iconTone="neutral"
        title="Are you at this address now?"
        subtitle="Add its location, and your team gets it suggested when they are nearby."
      />
      {locate.isError && <Notice tone="error" message="We couldn't find your location. Try again near a window." />}
      {status === 'denied' ? (
        <Notice
          tone="neutral"
          icon="crosshairs-off"
          message="Location is off for Tallycrate. You can save the address without it."
          action={{ label: 'Open Settings', onPress: openSettings }}
        />
      ) : (
        <Button
          label="Use my current location"
          icon="crosshairs-gps"
          variant="tinted"
          size="medium"
          isLoading={locate.isPending}
          onPress={locate.mutate}
        />
      )}
    </Card>
  );
}
