import type { hours as english } from '../en/hours';
import type { Translation } from '../Translation';

export const hours: Translation<typeof english> = {
  open: 'Bukas ngayon',
  closingSoon: 'Magsasara na',
  closed: 'Sarado',
  alwaysOpen: 'Bukas nang 24 oras',
  closesAt: 'hanggang {{time}}',
  opensAt: 'magbubukas {{time}}',
  daily: 'Araw-araw',
  notListed: 'Walang nakalistang oras',
};
