import type { contribute as english } from '../en/contribute';
import type { Translation } from '../Translation';

export const contribute: Translation<typeof english> = {
  title: 'Magdagdag ng lugar',
};
