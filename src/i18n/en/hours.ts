export const hours = {
  open: 'Open now',
  closingSoon: 'Closes soon',
  closed: 'Closed',
  alwaysOpen: 'Open 24 hours',
  closesAt: 'closes {{time}}',
  opensAt: 'opens {{time}}',
  daily: 'Daily',
  notListed: 'Hours not listed',
} as const;
