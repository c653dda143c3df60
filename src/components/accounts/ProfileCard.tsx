import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/spacing';
import { AppText } from '../shared/AppText';
import { Avatar } from '../shared/Avatar';
import { Card } from '../shared/Card';

interface ProfileCardProps {
  name: string;
  subtitle: string;
  children?: ReactNode;
}

export function ProfileCard({ name, subtitle, children }: ProfileCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Avatar name={name} size={64} />
      <AppText role="heading" variant="heading" align="center" style={styles.name}>
        {name}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.subtitle}>
        {subtitle}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  name: { alignSelf: 'stretch' },
  subtitle: { alignSelf: 'stretch', marginTop: -spacing.xs },
});
