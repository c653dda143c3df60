import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openWebPage } from '../../services/core/openWebPage';
import { spacing } from '../../theme/spacing';
import { TextLink } from './TextLink';

interface LegalLinksProps {
  links: { termsUrl: string | null; privacyUrl: string | null };
}

export function LegalLinks({ links }: LegalLinksProps): ReactElement | null {
  const { termsUrl, privacyUrl } = links;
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
