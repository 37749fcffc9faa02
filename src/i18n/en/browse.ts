export const browse = {
  searchPlaceholder: 'Search food, mosques, cities',
  closeSearch: 'Close search',
  allCategories: 'All',
  categoryLabel: 'Category',
  views: { list: 'List', map: 'Map' },
  recent: {
    title: 'Recent searches',
    clear: 'Clear all',
    remove: 'Remove {{text}} from recent searches',
    suggestionTitle: 'Try a name, a dish or a town',
    suggestions:
      'biryani,pastil,mosque marawi,quiapo,hotel cebu,food davao,satti,makati',
  },
  province: {
    all: 'All provinces',
    button: 'Province: {{province}}',
    title: 'Choose a province',
    searchPlaceholder: 'Search provinces or cities',
    withoutPlaces: 'No matching places yet',
    noMatch: 'No province or city by that name. Check the spelling.',
  },
  nearMe: {
    label: 'Near me',
    locationOff: 'Location off — choose a province instead',
    denied:
      'To sort by distance, allow location for Gabay Halal. It stays on this device.',
    unavailable:
      'To sort by distance, turn on Location in your phone’s settings.',
    timeout: "Couldn't get your position",
  },
  order: {
    nearest: 'nearest first',
    approximate: 'nearest first, approximate',
  },
  correction: 'Showing results for “{{text}}”',
  savedDirectory: 'Using saved directory ({{date}})',
  filters: {
    title: 'Filters',
    titleWithCount: 'Filters ({{activeCount}})',
    badges: 'What the place states',
    hours: 'Opening hours',
    city: 'City or town',
    allCities: 'All of {{province}}',
    cityHint: 'Choose a province first to narrow the list to one city.',
    reset: 'Reset',
    show_one: 'Show {{count, grouped}} place',
    show_other: 'Show {{count, grouped}} places',
  },
  hours: {
    any: 'Any time',
    open: 'Open now',
    unknown: 'Hours unknown',
    unknownCount_one: '{{count, grouped}} more place has unknown hours',
    unknownCount_other: '{{count, grouped}} more places have unknown hours',
    showUnknown: 'Show',
    unknownNote: 'These may be open. Check before you go.',
  },
  noMatch: {
    title: 'No places match',
    withText: 'Nothing for “{{text}}”. Try fewer words or another spelling.',
    withTextAndFilters:
      'Nothing for “{{text}}” with these filters: {{filters}}.',
    withFilters: 'Nothing with these filters: {{filters}}.',
    clear: 'Clear filters',
    add: 'Add a missing place',
  },
  error: {
    title: 'Couldn’t load the places',
    message: 'Your saved directory is still on this phone. Try again.',
  },
  download: {
    title: 'Connect once to download the directory',
    message: 'After that, search, the map and reminders work without signal.',
    action: 'Download',
    inProgress: 'Downloading the directory',
    inProgressMessage:
      'This takes a moment. After that, the whole guide works without signal.',
    offline:
      'You’re offline. Turn on Wi-Fi or mobile data, and the download starts by itself.',
    failed: 'The download didn’t finish. Check your signal and try again.',
    storage_full:
      'This phone is out of storage. Free some space and try again.',
  },
} as const;
