import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/spacing';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { ListRow } from '../shared/ListRow';

export function SigningSecretRow({ secret }: { secret: string }): ReactElement {
  const [isShown, setIsShown] = useState(false);
  return (
    <View>
      <ListRow
        caption="Signing secret"
        title={isShown ? 'Hold the text below to copy it' : '••••••••••••••••'}
        accessibilityLabel={isShown ? 'Hide the signing secret' : 'Show the signing secret'}
        trailing={<Icon name={isShown ? 'eye-off-outline' : 'eye-outline'} color="textSecondary" />}
        hasChevron={false}
        onPress={() => setIsShown(!isShown)}
      />
      {isShown && (
        <AppText selectable style={styles.secret}>
          {secret}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  secret: {
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.neutralTint,
  },
});
