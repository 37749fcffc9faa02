import type { hours as english } from '../en/hours';
import type { Translation } from '../Translation';

export const hours: Translation<typeof english> = {
  title: 'Oras',
};
