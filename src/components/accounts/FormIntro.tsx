import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { AppText } from '../shared/AppText';
import { Illustration, type IllustrationName } from '../shared/illustrations/Illustration';

interface FormIntroProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

export function FormIntro({ illustration, title, message }: FormIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <Illustration name={illustration} width={150} />
      <AppText role="heading" variant="largeTitle" align="center" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  text: { alignSelf: 'stretch' },
});
