import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, type Tone, tones } from '../../theme/colors';
import { radii, spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { TextLink } from './TextLink';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS: Record<Tone, IconName> = {
  brand: 'lightbulb-on-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
  info: 'information-outline',
  neutral: 'information-outline',
};

interface NoticeProps {
  /** Several messages are shown as a bulleted list. */
  message: string | string[];
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ message, title, tone = 'info', icon, action, onDismiss, style }: NoticeProps): ReactElement {
  const { foreground, background } = tones[tone];
  const isAlert = tone === 'error';
  const messages = [message].flat();
  useAnnouncement(isAlert ? messages.join('. ') : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon ?? TONE_ICONS[tone]} size={19} color={foreground} />
      <View style={styles.body}>
        <View accessible role={isAlert ? 'alert' : undefined}>
          {!!title && (
            <AppText variant="footnote" weight="bold" color={foreground}>
              {title}
            </AppText>
          )}
          {messages.map(text => (
            <View key={text} style={styles.messageRow}>
              {messages.length > 1 && (
                <AppText variant="footnote" color={foreground}>
                  •
                </AppText>
              )}
              <AppText variant="footnote" color={foreground} style={styles.message}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
        {action && <TextLink {...action} color={foreground} />}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton variant="plain" icon="close" label="Dismiss" color={foreground} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.notice,
  },
  body: { flex: 1, gap: 6, paddingTop: 1 },
  messageRow: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
  dismiss: { margin: -spacing.md, marginLeft: -spacing.sm },
});
