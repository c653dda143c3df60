import { useSyncExternalStore, type ReactElement } from 'react';
import { PERMISSION_NAMES, PERMISSION_STATUSES, type PermissionName } from '../../src/services/device/permissions';
import type { FakeDevice } from '../fakes/fakeDevice';

function PermissionRow({ device, name }: { device: FakeDevice; name: PermissionName }): ReactElement {
  const { permissions } = device;
  const currentStatus = useSyncExternalStore(permissions.subscribe, () => permissions.getStatus(name));
  return (
    <div className="row" role="radiogroup" aria-label={name}>
      <span className="label">{name}</span>
      {PERMISSION_STATUSES.map(status => (
        <label key={status}>
          <input type="radio" checked={status === currentStatus} onChange={() => permissions.setStatus(name, status)} />
          {status}
        </label>
      ))}
    </div>
  );
}

export function SettingsSection({ device }: { device: FakeDevice }): ReactElement {
  const { network } = device;
  const isConnected = useSyncExternalStore(network.subscribe, network.isConnected);
  return (
    <section aria-label="Network and permissions">
      <h2>Network and permissions</h2>
      <label>
        <input type="checkbox" checked={!isConnected} onChange={() => network.setConnected(!isConnected)} />
        Airplane mode
      </label>
      {PERMISSION_NAMES.map(name => (
        <PermissionRow key={name} device={device} name={name} />
      ))}
    </section>
  );
}
