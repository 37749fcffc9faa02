export const onboarding = {
  title: 'Gabay Halal',
} as const;
