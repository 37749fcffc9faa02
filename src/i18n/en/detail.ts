export const detail = {
  title: 'Details',
} as const;
