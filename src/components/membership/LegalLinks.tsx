import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openWebPage } from '../../services/core/openWebPage';
import { spacing } from '../../theme/spacing';
import type { Membership } from '../../types/finance';
import { TextLink } from '../shared/TextLink';

export function LegalLinks({ membership }: { membership: Membership }): ReactElement | null {
  const { termsUrl, privacyUrl } = membership;
  if (!termsUrl && !privacyUrl) {
    return null;
  }
  return (
    <View style={styles.links}>
      {!!termsUrl && <TextLink label="Terms of use" onPress={() => void openWebPage(termsUrl)} />}
      {!!privacyUrl && <TextLink label="Privacy policy" onPress={() => void openWebPage(privacyUrl)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingVertical: spacing.md,
  },
});
