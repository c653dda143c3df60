import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { InputSection } from './InputSection';
import { LoginSection } from './LoginSection';
import { MessageSections } from './MessageSections';
import type { PreviewBridge } from './previewBridge';
import { ReviewSection } from './ReviewSection';
import { SettingsSection } from './SettingsSection';
import { ShareSection } from './ShareSection';
import { ShipmentSections } from './ShipmentSections';

const queryClient = new QueryClient();

function DevPanel({ bridge }: { bridge: PreviewBridge }): ReactElement {
  const { device } = bridge;
  return (
    <QueryClientProvider client={queryClient}>
      <LoginSection bridge={bridge} />
      <SettingsSection device={device} />
      <InputSection device={device} />
      <ShipmentSections device={device} />
      <ReviewSection title="Exemptions to review" path="/operator/exemptions" />
      <ReviewSection title="Credentials to review" path="/operator/credentials" />
      <MessageSections device={device} />
      <ShareSection device={device} />
    </QueryClientProvider>
  );
}

/** The app measures its window, so a wide browser shows it in a frame of a phone's size, with the panel beside it. */
export function PreviewPage({ appUrl }: { appUrl: string }): ReactElement {
  const [bridge, setBridge] = useState<PreviewBridge>();
  return (
    <div className="preview-page">
      <iframe
        className="phone-frame"
        title="Tallycrate"
        src={appUrl}
        onLoad={event => setBridge(event.currentTarget.contentWindow?.previewBridge)}
      />
      <aside className="dev-panel" aria-label="Development panel">
        {bridge && <DevPanel bridge={bridge} />}
      </aside>
    </div>
  );
}
