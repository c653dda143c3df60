import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProductCollage } from '../../components/auth/ProductCollage';
import { SignInForm } from '../../components/auth/SignInForm';
import { AppText } from '../../components/shared/AppText';
import { Logo } from '../../components/shared/Logo';
import { Screen } from '../../components/shared/Screen';
import { ScrollContent } from '../../components/shared/ScrollContent';
import { TextLink } from '../../components/shared/TextLink';
import type { AppScreenProps } from '../../navigation/routes';
import { sizes, spacing } from '../../theme/spacing';

// Keeps the Sign in button above the keyboard while the password is typed.
const KEYBOARD_OFFSET = sizes.button + 2 * spacing.xxl;

export function SignInScreen({ navigation }: AppScreenProps<'SignIn'>): ReactElement {
  return (
    <Screen background="surface" isEdgeToEdge>
      <ScrollContent keyboardOffset={KEYBOARD_OFFSET} contentStyle={styles.content}>
        <ProductCollage />
        <View style={styles.body}>
          <Logo hasName />
          <AppText role="heading" variant="display">
            Everything your business runs on
          </AppText>
          <SignInForm />
          <View style={styles.signUp}>
            <AppText color="textSecondary">New here?</AppText>
            <TextLink label="Create a business account" onPress={() => navigation.navigate('CreateAccount')} />
          </View>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: 0, paddingTop: 0 },
  body: { gap: spacing.lg, paddingHorizontal: spacing.xxl },
  signUp: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
    marginTop: spacing.xs,
  },
});
