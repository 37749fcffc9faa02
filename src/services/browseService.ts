import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Badge, Category, Province } from '../domain/types';

const SEARCH_DEBOUNCE_MS = 150;
const MIN_SEARCH_LENGTH = 2;

export interface BrowseFilters {
  category: Category | undefined;
  province: Province | undefined;
  city: string | undefined;
  badges: Badge[];
  hours: 'any' | 'open' | 'unknown';
}

type BrowseView = 'list' | 'map';

interface BrowseState {
  /** What the search field holds. */
  inputText: string;
  /** What is searched: `inputText` after the debounce, or empty while too short. */
  searchText: string;
  /** True from a tap on the field until the search is submitted or left. */
  isTyping: boolean;
  filters: BrowseFilters;
  view: BrowseView;
}

interface BrowseService {
  store: StoreApi<BrowseState>;
  setInputText(text: string): void;
  setIsTyping(isTyping: boolean): void;
  /** Searches `text` at once, and ends the typing. */
  submitText(text: string): void;
  /** A change of province also clears the city. */
  setFilters(changes: Partial<BrowseFilters>): void;
  setView(view: BrowseView): void;
  /** Clears the text too. */
  clearFilters(): void;
  /** Lists all places of `category`, for a link from another screen. */
  showCategory(category: Category): void;
}

const NO_FILTERS: BrowseFilters = {
  category: undefined,
  province: undefined,
  city: undefined,
  badges: [],
  hours: 'any',
};

function isSearchable(text: string): boolean {
  return text.trim().length >= MIN_SEARCH_LENGTH;
}

/** While typing, recent searches stay until the first results replace them. */
export function shouldShowRecentSearches({
  inputText,
  searchText,
  isTyping,
}: BrowseState): boolean {
  return isTyping
    ? searchText === ''
    : inputText !== '' && !isSearchable(inputText);
}

/** Holds the Browse tab's search text and filters, in memory only. */
export function createBrowseService(): BrowseService {
  const store = createStore<BrowseState>(() => ({
    inputText: '',
    searchText: '',
    isTyping: false,
    filters: NO_FILTERS,
    view: 'list',
  }));
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  function applyText(text: string): void {
    clearTimeout(debounceTimer);
    store.setState({
      inputText: text,
      searchText: isSearchable(text) ? text.trim() : '',
    });
  }

  function submitText(text: string): void {
    applyText(text);
    store.setState({ isTyping: false });
  }

  return {
    store,
    setIsTyping: isTyping => store.setState({ isTyping }),
    submitText,
    setInputText(text) {
      if (!isSearchable(text)) {
        applyText(text);
        return;
      }
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(() => applyText(text), SEARCH_DEBOUNCE_MS);
      store.setState({ inputText: text });
    },
    setFilters(changes) {
      const previous = store.getState().filters;
      const filters = { ...previous, ...changes };
      const city =
        filters.province === previous.province ? filters.city : undefined;
      store.setState({ filters: { ...filters, city } });
    },
    setView: view => store.setState({ view }),
    clearFilters() {
      submitText('');
      store.setState({ filters: NO_FILTERS });
    },
    showCategory(category) {
      submitText('');
      store.setState({ filters: { ...NO_FILTERS, category }, view: 'list' });
    },
  };
}
