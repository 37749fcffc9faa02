import type { saved as english } from '../en/saved';
import type { Translation } from '../Translation';

export const saved: Translation<typeof english> = {
  title: 'Naka-save',
  save: 'I-save ang lugar',
  remove: 'Alisin sa Naka-save',
  removeNamed: 'Alisin ang {{name}} sa Naka-save',
  added: 'Naidagdag sa Naka-save',
  removed: 'Inalis sa Naka-save',
  empty: {
    title: 'Wala pang naka-save',
    message:
      'I-tap ang puso sa isang lugar para maitabi ito rito. Mabubuksan ito kahit walang signal.',
  },
  download: 'I-download sa Hanapin',
  failed: 'Hindi ma-load ang detalye ng mga naka-save na lugar',
};
