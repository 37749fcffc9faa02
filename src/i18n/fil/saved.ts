import type { saved as english } from '../en/saved';
import type { Translation } from '../Translation';

export const saved: Translation<typeof english> = {
  title: 'Naka-save',
};
