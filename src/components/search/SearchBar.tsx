import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { AppTextInput } from '../shared/AppTextInput';
import { BackButton } from '../shared/BackButton';
import { Icon } from '../shared/Icon';
import { IconButton } from '../shared/IconButton';
import { useIsNarrowLayout } from '../shared/useIsNarrowLayout';
import { SEARCH_PLACEHOLDER, SearchPill } from './SearchPill';

const MAX_QUERY_LENGTH = 200;

interface SearchBarProps {
  text: string;
  categoryName: string | undefined;
  hasAutoFocus: boolean;
  onChangeText: (text: string) => void;
  onSubmit: (text: string) => void;
  onPressMic: (() => void) | undefined;
}

export function SearchBar({
  text,
  categoryName,
  hasAutoFocus,
  onChangeText,
  onSubmit,
  onPressMic,
}: SearchBarProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const isNarrow = useIsNarrowLayout();

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.bar}>
      <BackButton />
      <SearchPill onPressMic={text === '' ? onPressMic : undefined} style={styles.pill}>
        <Icon name="magnify" color="textSecondary" />
        <AppTextInput
          ref={inputRef}
          role="searchbox"
          aria-label={SEARCH_PLACEHOLDER}
          placeholder={isNarrow ? 'Search' : `Search ${categoryName ?? 'products'}`}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={() => onSubmit(text)}
          autoFocus={hasAutoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          style={styles.input}
        />
        {text !== '' && (
          <IconButton variant="plain" icon="close" color="textSecondary" label="Clear search" onPress={clearText} />
        )}
      </SearchPill>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  pill: { flex: 1, paddingLeft: spacing.md },
  input: { marginLeft: spacing.sm },
});
