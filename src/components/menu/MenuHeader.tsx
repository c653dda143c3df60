import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMember } from '../../hooks/core/useMember';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/spacing';
import { formatRoles } from '../../utils/memberLabels';
import { AppPressable } from '../shared/AppPressable';
import { AppText } from '../shared/AppText';
import { Avatar } from '../shared/Avatar';
import { Badge } from '../shared/Badge';

export function MenuHeader(): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { displayName, business, roles } = useMember();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <AppPressable
        feedback="dim"
        accessibilityHint="Opens your account"
        onPress={() => navigation.navigate('Account')}
        style={styles.profile}
      >
        <View style={styles.avatarRing}>
          <Avatar name={displayName} size={62} background="surface" />
        </View>
        <View style={styles.texts}>
          <AppText variant="title" color="textInverse" numberOfLines={1}>
            {displayName}
          </AppText>
          <AppText variant="footnote" color="textInverse" numberOfLines={2}>
            {business.name} · {formatRoles(roles)}
          </AppText>
          {business.plan === 'premium' && <Badge label="Premium" icon="crown" tone="brand" style={styles.plan} />}
        </View>
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.brand,
  },
  profile: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatarRing: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.translucentWhite },
  texts: { flex: 1, gap: 2 },
  plan: { marginTop: spacing.xs },
});
