export const onboarding = {
  tagline: 'Halal places across the Philippines',
  guideTitle: 'A guide, not a certifier',
  guideText:
    'We show what each place says about itself, with its source. Always confirm with them.',
  offlineTitle: 'Works without signal',
  offlineText: 'The whole directory is saved on your phone.',
  privacyTitle: 'No account, no tracking',
  privacyText: 'Your location stays on this device.',
  continue: 'Continue',
  connectTitle: 'Connect once to download the directory',
  serverFailedText: 'We couldn’t get it just now. Try again in a moment.',
} as const;
