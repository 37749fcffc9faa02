import type { iqamah as english } from '../en/iqamah';
import type { Translation } from '../Translation';

export const iqamah: Translation<typeof english> = {
  title: 'Iqamah',
};
