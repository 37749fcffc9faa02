import type { map as english } from '../en/map';
import type { Translation } from '../Translation';

export const map: Translation<typeof english> = {
  loading: 'Nilo-load ang mapa',
  loadFailed: 'Hindi maipakita ang mapa',
  tilesUnavailable: 'Walang map tiles kapag offline',
  retryTiles: 'I-load muli ang mapa',
  zoomIn: 'Mag-zoom in',
  zoomOut: 'Mag-zoom out',
  scale: 'Sukat ng mapa: {{distance}}',
  credit: '© OpenStreetMap',
  cluster: 'Grupo ng {{count, grouped}} lugar',
  sameSpot: '{{count, grouped}} lugar sa puwestong ito',
  userPosition: 'Narito ka',
  miniMap: 'Mapa ng {{name}}',
  pin: {
    place: 'Ilagay ang pin sa mapa',
    move: 'Ilipat ang pin',
    remove: 'Alisin ang pin',
    title: 'Ilagay ang pin',
    hint: 'I-drag ang mapa hanggang tumapat ang pin sa lugar.',
    zoomHint: 'Mag-zoom in pa para eksakto ang pin.',
    landmark: 'Nakalista na: {{names}}',
    confirm: 'Gamitin ang puwestong ito',
    name: 'iyong pin',
  },
  offline: {
    title: 'Mga offline na mapa',
    introTitle: 'Mga kalye kahit walang signal',
    intro:
      'I-download ang mga kalye sa paligid ng mga nakalistang lugar sa isang probinsiya. Mag-Wi-Fi kung maaari.',
    downloaded: 'Nasa phone na ito',
    available: 'Mga probinsiya',
    search: 'Maghanap ng probinsiya',
    noMatch:
      'Walang probinsiyang may nakalistang lugar na tugma sa “{{text}}”.',
    download: 'I-download ang {{province}}',
    retry: 'Subukan muli ang {{province}}',
    cancel: 'Kanselahin ang {{province}}',
    delete: 'Burahin ang {{province}}',
    downloading: 'Dina-download · {{percent}}%',
    waiting: 'Naghihintay ng koneksiyon · {{percent}}%',
    complete: 'Handa na offline · {{megabytes}} MB',
    failed: 'Hindi natapos ang download',
    completeToast: 'Handa na offline ang {{province}}',
    failedToast: 'Hindi ma-download ang {{province}}',
    limitToast: 'Puno na ang mga mapa. Magbura muna ng isang probinsiya.',
    deleteTitle: 'Burahin ang mapa ng {{province}}?',
    deleteMessage:
      'Mananatili sa phone mo ang mga lugar nito. Kailangan ng koneksiyon para ma-download muli ang mga kalye.',
    deleteFailed: 'Hindi mabura ang mapa. Subukan muli.',
    offlineTitle: 'Offline ka',
    offlineMessage:
      'Kumonekta para mag-download ng mapa. Gumagana pa rin ang mga naka-save.',
    unavailableTitle: 'Walang mapa ng kalye sa bersiyong ito',
    unavailableMessage:
      'Walang kailangang i-download. Nasa phone mo na ang baybayin, mga bayan at lahat ng pin.',
    emptyTitle: 'I-download muna ang direktoryo',
    emptyMessage: 'Sakop ng mga mapa ang paligid ng mga nakalistang lugar.',
    loadFailed: 'Hindi mailista ang mga probinsiya',
  },
};
