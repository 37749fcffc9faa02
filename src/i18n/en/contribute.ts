export const contribute = {
  title: 'Add a place',
} as const;
