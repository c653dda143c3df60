import { useEffect, useRef, type ReactElement } from 'react';
import type { MailMessage } from '../../server/src/adapters/mail/mailer';
import type { PushMessage } from '../../server/src/adapters/push/pushSender';
import type { FakeDevice } from '../fakes/fakeDevice';
import { ActionButton } from './ActionButton';
import { ListSection } from './ListSection';
import { usePolledResource } from './usePolledResource';

const APP_LINK_PATTERN = /https?:\/\/\S+\/app\/\S+/;

/** Both lists only grow, so an index identifies a message. */
interface SentMessages {
  mail: MailMessage[];
  pushes: PushMessage[];
}

/** Stands for APNs and FCM: passes each new push with this device's token to the app. */
function usePushDelivery({ notifications }: FakeDevice, pushes: PushMessage[] | undefined): void {
  const deliveredCount = useRef<number>(undefined);
  useEffect(() => {
    if (!pushes) {
      return;
    }
    pushes
      .slice(deliveredCount.current ?? pushes.length)
      .filter(push => push.token === notifications.getPushToken().token)
      .forEach(({ title, body, path }) => notifications.receiveMessage({ title, body, path }));
    deliveredCount.current = pushes.length;
  }, [notifications, pushes]);
}

function MailItem({ device, mail }: { device: FakeDevice; mail: MailMessage }): ReactElement {
  const url = APP_LINK_PATTERN.exec(mail.text)?.[0];
  return (
    <li>
      <details>
        <summary>
          {mail.subject} <small>to {mail.to}</small>
        </summary>
        <iframe title={mail.subject} sandbox="" loading="lazy" srcDoc={mail.html} />
      </details>
      {url && <ActionButton label="Open link" onClick={() => device.links.openUrl(url)} />}
    </li>
  );
}

function PushItem({ device, push }: { device: FakeDevice; push: PushMessage }): ReactElement {
  return (
    <li>
      <div>
        {push.title} <small>{push.body}</small>
      </div>
      <ActionButton label="Tap" onClick={() => device.notifications.tapNotification(push.path)} />
    </li>
  );
}

export function MessageSections({ device }: { device: FakeDevice }): ReactElement {
  const { data: messages, error } = usePolledResource<SentMessages>('/dev/messages');
  usePushDelivery(device, messages?.pushes);
  return (
    <>
      <ListSection
        title="Pushes"
        emptyMessage="None yet. A member gets pushes while signed in with notifications granted."
        error={error}
      >
        {messages?.pushes.map((push, index) => <PushItem key={index} device={device} push={push} />).reverse()}
      </ListSection>
      <ListSection title="Mail" emptyMessage="None yet." error={error}>
        {messages?.mail.map((mail, index) => <MailItem key={index} device={device} mail={mail} />).reverse()}
      </ListSection>
    </>
  );
}
