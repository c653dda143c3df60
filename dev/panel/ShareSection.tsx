import { useEffect, useState, type ReactElement } from 'react';
import type { LocalFile } from '../../src/services/device/fileStore';
import type { SharedLink } from '../../src/services/device/shareSheet';
import type { FakeDevice } from '../fakes/fakeDevice';
import { ActionButton } from './ActionButton';
import { ListSection } from './ListSection';

function SharedItem({ device, item }: { device: FakeDevice; item: SharedLink | LocalFile }): ReactElement {
  return 'uri' in item ? (
    <li>
      <a href={item.uri} download={item.name}>
        {item.name}
      </a>
    </li>
  ) : (
    <li>
      <div>
        {item.title} <small>{item.url}</small>
      </div>
      <ActionButton label="Open link" onClick={() => device.links.openUrl(item.url)} />
    </li>
  );
}

export function ShareSection({ device }: { device: FakeDevice }): ReactElement {
  const [items, setItems] = useState<(SharedLink | LocalFile)[]>([]);
  useEffect(() => device.shareSheet.subscribe(item => setItems(earlierItems => [...earlierItems, item])), [device]);
  return (
    <ListSection title="Share sheet" emptyMessage="Nothing shared yet." error={null}>
      {items.map((item, index) => <SharedItem key={index} device={device} item={item} />).reverse()}
    </ListSection>
  );
}
