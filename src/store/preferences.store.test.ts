import { startServices } from '../../test/support/startServices';
import { usePreferencesStore } from './preferences.store';

function addSearches(queries: string[]): string[] {
  queries.forEach(query => usePreferencesStore.getState().addRecentSearch(query));
  return usePreferencesStore.getState().recentSearches;
}

beforeEach(() => startServices());

test('a repeated search moves to the front instead of appearing twice', () => {
  expect(addSearches(['toner', 'paper', 'Toner'])).toEqual(['Toner', 'paper']);
});

test('only the eight latest searches are kept', () => {
  expect(addSearches([...'abcdefghi'])).toEqual([...'ihgfedcb']);
});
