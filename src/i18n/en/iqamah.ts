export const iqamah = {
  title: 'Iqamah',
} as const;
