import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AdminRows } from '../../components/menu/AdminRows';
import { BuyingRows } from '../../components/menu/BuyingRows';
import { MemberRows } from '../../components/menu/MemberRows';
import { MenuHeader } from '../../components/menu/MenuHeader';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { Screen } from '../../components/shared/Screen';
import { ScrollContent } from '../../components/shared/ScrollContent';
import { useMember } from '../../hooks/core/useMember';
import { invalidateServerQueries } from '../../services/core/queryClient';
import { spacing } from '../../theme/spacing';
import { hasRole } from '../../utils/roles';

export function MenuScreen(): ReactElement {
  const queryClient = useQueryClient();
  const member = useMember();

  return (
    <Screen isEdgeToEdge statusBarStyle="light-content">
      <MenuHeader />
      <OfflineBanner style={styles.banner} />
      <ScrollContent onRefresh={() => invalidateServerQueries(queryClient)} contentStyle={styles.content}>
        <BuyingRows />
        {hasRole(member, 'admin') ? <AdminRows /> : <MemberRows />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.md, marginBottom: 0 },
  content: { paddingTop: spacing.md },
});
