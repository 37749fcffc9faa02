export const saved = {
  title: 'Saved',
} as const;
