import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useCanDictate, useDictation } from '../../hooks/device/useDictation';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/spacing';
import { AppText } from '../shared/AppText';
import { AppTextInput } from '../shared/AppTextInput';
import { Icon } from '../shared/Icon';
import { IconButton } from '../shared/IconButton';

const MAX_MESSAGE_LENGTH = 300;

interface MessageComposerProps {
  isSendingDisabled: boolean;
  onSend: (text: string) => void;
}

export function MessageComposer({ isSendingDisabled, onSend }: MessageComposerProps): ReactElement {
  const [draft, setDraft] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const canDictate = useCanDictate();
  const dictation = useDictation(text => onSend(text.slice(0, MAX_MESSAGE_LENGTH)));
  const message = draft.trim();

  function sendDraft(): void {
    if (message !== '' && !isSendingDisabled) {
      onSend(message);
      setDraft('');
    }
  }

  function startListening(): void {
    Keyboard.dismiss();
    void dictation.startListening();
  }

  if (dictation.isListening) {
    return (
      <View style={styles.row}>
        <IconButton icon="close" label="Cancel listening" variant="plain" onPress={dictation.cancelListening} />
        <View aria-live="polite" style={[styles.field, styles.listening]}>
          <Icon name="waveform" color="brandText" />
          <AppText
            variant="bodyLarge"
            color={dictation.partialText ? 'text' : 'brandText'}
            numberOfLines={3}
            style={styles.partialText}
          >
            {dictation.partialText || 'Listening…'}
          </AppText>
        </View>
        <IconButton icon="check" label="Done speaking" variant="filled" onPress={dictation.stopListening} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View style={[styles.field, isFocused && styles.focused]}>
        <AppTextInput
          aria-label="Message"
          placeholder="Ask or add items"
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={sendDraft}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          submitBehavior="submit"
          returnKeyType="send"
          maxLength={MAX_MESSAGE_LENGTH}
        />
      </View>
      {canDictate && message === '' ? (
        <IconButton
          icon="microphone"
          label="Speak"
          variant="filled"
          isDisabled={isSendingDisabled}
          onPress={startListening}
        />
      ) : (
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="filled"
          isDisabled={isSendingDisabled || message === ''}
          onPress={sendDraft}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.sheet,
  },
  focused: { borderColor: colors.brand },
  listening: { paddingVertical: spacing.sm, borderColor: colors.brand, backgroundColor: colors.brandTintLight },
  partialText: { flex: 1 },
});
