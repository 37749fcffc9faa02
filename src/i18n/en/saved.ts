export const saved = {
  title: 'Saved',
  save: 'Save place',
  remove: 'Remove from Saved',
  removeNamed: 'Remove {{name}} from Saved',
  added: 'Added to Saved',
  removed: 'Removed from Saved',
  empty: {
    title: 'No saved places yet',
    message:
      'Tap the heart on a place to keep it here. Saved places work without signal.',
  },
  download: 'Download it in Browse',
  failed: 'Couldn’t load the details of your saved places',
} as const;
