export const hours = {
  title: 'Hours',
} as const;
