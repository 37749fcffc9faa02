export const browse = {
  title: 'Browse',
} as const;
