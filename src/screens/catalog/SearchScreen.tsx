import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { FloatingCartShortcut } from '../../components/navigation/CartShortcut';
import { FilterBar } from '../../components/search/FilterBar';
import { SearchBar } from '../../components/search/SearchBar';
import { NO_FILTERS, type SearchFilters } from '../../components/search/searchFilters';
import { SearchResults } from '../../components/search/SearchResults';
import { SearchSuggestions } from '../../components/search/SearchSuggestions';
import { VoiceSearchPanel } from '../../components/search/VoiceSearchPanel';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { Screen } from '../../components/shared/Screen';
import { useCanDictate, useDictation } from '../../hooks/device/useDictation';
import type { AppScreenProps } from '../../navigation/routes';
import { usePreferencesStore } from '../../store/preferences.store';
import type { Category, ProductSort } from '../../types/catalog';

export function SearchScreen({ route }: AppScreenProps<'Search'>): ReactElement {
  const {
    query: initialQuery = '',
    categoryId,
    categoryName = 'Category',
    preferredOnly = false,
    startVoice = false,
  } = route.params ?? {};
  const opensWithResults = initialQuery !== '' || categoryId !== undefined;
  const [text, setText] = useState(initialQuery);
  // Null while the buyer is still typing.
  const [submittedQuery, setSubmittedQuery] = useState(opensWithResults ? initialQuery : null);
  const [filters, setFilters] = useState<SearchFilters>({
    ...NO_FILTERS,
    preferredOnly,
    category: categoryId ? { id: categoryId, name: categoryName } : null,
  });
  const [sort, setSort] = useState<ProductSort>('relevance');
  const addRecentSearch = usePreferencesStore(state => state.addRecentSearch);
  const canDictate = useCanDictate();
  const dictation = useDictation(submitQuery);

  function changeText(nextText: string): void {
    dictation.cancelListening();
    setText(nextText);
    setSubmittedQuery(null);
  }

  function submitQuery(queryText: string): void {
    const query = queryText.trim();
    Keyboard.dismiss();
    setText(query);
    setSubmittedQuery(query);
    if (query !== '') {
      addRecentSearch(query);
    }
  }

  function browseCategory({ id, name }: Category): void {
    setFilters({ ...NO_FILTERS, category: { id, name } });
    submitQuery('');
  }

  function startVoiceSearch(): void {
    Keyboard.dismiss();
    void dictation.startListening();
  }

  const handleVoiceStart = useEffectEvent(startVoiceSearch);
  useEffect(() => {
    if (startVoice) {
      handleVoiceStart();
    }
  }, [startVoice]);

  function renderBody(): ReactElement {
    if (dictation.isListening) {
      return (
        <VoiceSearchPanel
          partialText={dictation.partialText}
          onStop={dictation.stopListening}
          onCancel={dictation.cancelListening}
        />
      );
    }
    if (submittedQuery === null) {
      return <SearchSuggestions text={text} onSelectQuery={submitQuery} onSelectCategory={browseCategory} />;
    }
    return (
      <>
        <FilterBar
          query={submittedQuery}
          filters={filters}
          sort={sort}
          onChangeFilters={setFilters}
          onChangeSort={setSort}
        />
        <SearchResults
          query={submittedQuery}
          filters={filters}
          sort={sort}
          onClearFilters={() => setFilters(NO_FILTERS)}
        />
        <FloatingCartShortcut />
      </>
    );
  }

  return (
    <Screen>
      <SearchBar
        text={text}
        categoryName={filters.category?.name}
        hasAutoFocus={!opensWithResults && !startVoice}
        onChangeText={changeText}
        onSubmit={submitQuery}
        onPressMic={canDictate && !dictation.isListening ? startVoiceSearch : undefined}
      />
      <OfflineBanner message="Reconnect to search." />
      {renderBody()}
    </Screen>
  );
}
