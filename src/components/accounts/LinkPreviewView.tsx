import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { hasErrorCode } from '../../services/core/apiError';
import { useSessionStore } from '../../store/session.store';
import { radii, sizes, spacing } from '../../theme/spacing';
import { EmptyState, type StateAction } from '../shared/EmptyState';
import { QueryView } from '../shared/QueryView';
import { Screen } from '../shared/Screen';
import { ScrollContent } from '../shared/ScrollContent';
import { Skeleton, SkeletonGroup } from '../shared/Skeleton';
import { TopBar } from '../shared/TopBar';

interface LinkPreviewViewProps<Preview> {
  title: string;
  query: UseQueryResult<Preview>;
  expiredMessage: string;
  /** The way to get a new link. */
  renewAction?: StateAction;
  /** Renders the whole screen for a valid link. */
  children: (preview: Preview) => ReactElement;
}

/** The loading, offline, failed and expired states of a screen that an e-mailed link opens. */
export function LinkPreviewView<Preview>({
  title,
  query,
  expiredMessage,
  renewAction,
  children,
}: LinkPreviewViewProps<Preview>): ReactElement {
  const navigation = useAppNavigation();
  const isSignedIn = useSessionStore(state => state.session !== null);
  if (query.data !== undefined) {
    return children(query.data);
  }

  // A link that a mail client cut short has no token, which the server reports as invalid input.
  const isExpired = hasErrorCode(query.error, 'link_expired') || hasErrorCode(query.error, 'invalid_input');
  const leaveAction = {
    label: isSignedIn ? 'Back to the store' : 'Go to sign in',
    onPress: () => navigation.popToTop(),
  };
  return (
    <Screen>
      <TopBar title={title} />
      {isExpired ? (
        <ScrollContent>
          <EmptyState
            illustration="expired"
            title="This link no longer works"
            message={expiredMessage}
            action={renewAction ?? leaveAction}
            secondaryAction={renewAction && leaveAction}
          />
        </ScrollContent>
      ) : (
        <QueryView query={query} skeleton={<LinkSkeleton />}>
          {children}
        </QueryView>
      )}
    </Screen>
  );
}

function LinkSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={110} height={110} radius={radii.pill} />
      <Skeleton width="60%" height={26} />
      <Skeleton width="80%" />
      <Skeleton height={sizes.input} radius={radii.button} style={styles.field} />
      <Skeleton height={sizes.input} radius={radii.button} style={styles.field} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.md, padding: spacing.gutter },
  field: { marginTop: spacing.xxl },
});
