import { useState, type ReactElement } from 'react';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useConnectionTest, useDisconnectAccounting } from '../../hooks/finance/useAccounting';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getErrorMessage } from '../../services/core/apiError';
import type { AccountingConnection } from '../../types/finance';
import { formatFullDate } from '../../utils/dates';
import { Button } from '../shared/Button';
import { ConfirmSheet } from '../shared/ConfirmSheet';
import { ListGroup } from '../shared/ListGroup';
import { ListRow } from '../shared/ListRow';
import { Notice } from '../shared/Notice';
import { SigningSecretRow } from './SigningSecretRow';

export function ConnectionDetails({ connection }: { connection: AccountingConnection }): ReactElement {
  const navigation = useAppNavigation();
  const editConnection = (): void => navigation.navigate('AccountingForm');
  return (
    <>
      <ListGroup
        title="Connection"
        footnote="Give the secret to your partner only. It proves that a message comes from us."
      >
        <ListRow caption="Webhook address" title={connection.url.replace('https://', '')} onPress={editConnection} />
        <ListRow caption="Start date" title={formatFullDate(connection.startDate)} onPress={editConnection} />
        <SigningSecretRow secret={connection.signingSecret} />
      </ListGroup>
      {/* The key discards the result of a test when the address changes. */}
      <TestButton key={connection.url} />
      <DisconnectButton />
    </>
  );
}

function TestButton(): ReactElement {
  const isOffline = useIsOffline();
  const test = useConnectionTest();
  const errorMessage = test.error ? getErrorMessage(test.error) : test.data?.errorMessage;
  return (
    <>
      {errorMessage === null && <Notice tone="success" message="Your partner accepted the test message." />}
      {!!errorMessage && <Notice tone="error" title="The test failed" message={errorMessage} />}
      <Button
        variant="secondary"
        label="Send a test"
        icon="send-outline"
        isLoading={test.isPending}
        isDisabled={isOffline}
        onPress={() => test.mutate()}
      />
    </>
  );
}

function DisconnectButton(): ReactElement {
  const isOffline = useIsOffline();
  const disconnection = useDisconnectAccounting();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="text"
        size="medium"
        label="Disconnect"
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Disconnect accounting?"
        message="Nothing more is sent, and the signing secret is discarded. If you connect again, synced orders aren't sent twice."
        confirmLabel="Disconnect"
        isDestructive
        mutation={disconnection}
        onConfirm={() => disconnection.mutate()}
      />
    </>
  );
}
