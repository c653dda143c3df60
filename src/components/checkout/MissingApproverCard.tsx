import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/spacing';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { ListRow } from '../shared/ListRow';

export function MissingApproverCard({ hasAdminLinks }: { hasAdminLinks: boolean }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card style={styles.card}>
      <ListRow
        icon="account-alert-outline"
        iconTone="error"
        title="Nobody can approve this order yet"
        subtitle="You can submit it, but it waits until your team has another approver."
      />
      {hasAdminLinks && (
        <View style={styles.links}>
          <Button
            label="Open Team"
            variant="tinted"
            size="medium"
            onPress={() => navigation.navigate('Team')}
            style={styles.link}
          />
          <Button
            label="Open Policies"
            variant="secondary"
            size="medium"
            onPress={() => navigation.navigate('Policies')}
            style={styles.link}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  links: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.sm },
  link: { flex: 1 },
});
