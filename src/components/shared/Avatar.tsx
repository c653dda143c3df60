import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors } from '../../theme/colors';
import { radii } from '../../theme/spacing';
import { getInitials } from '../../utils/text';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  size?: number;
  background?: ColorName;
}

export function Avatar({ name, size = 42, background = 'brandTint' }: AvatarProps): ReactElement {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}>
      <AppText variant={size >= 56 ? 'title' : 'label'} weight="bold" color="brandText" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
