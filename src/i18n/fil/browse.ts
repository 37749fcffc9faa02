import type { browse as english } from '../en/browse';
import type { Translation } from '../Translation';

export const browse: Translation<typeof english> = {
  searchPlaceholder: 'Kainan, masjid, lungsod',
  closeSearch: 'Isara ang paghahanap',
  allCategories: 'Lahat',
  categoryLabel: 'Kategorya',
  views: { list: 'Listahan', map: 'Mapa' },
  recent: {
    title: 'Mga huling hinanap',
    clear: 'Burahin lahat',
    remove: 'Alisin ang {{text}} sa mga huling hinanap',
    suggestionTitle: 'Subukan ang pangalan, ulam o bayan',
    suggestions:
      'biryani,pastil,masjid marawi,quiapo,tuluyan cebu,kainan davao,satti,makati',
  },
  province: {
    all: 'Buong bansa',
    button: 'Probinsya: {{province}}',
    title: 'Pumili ng probinsya',
    searchPlaceholder: 'Probinsya o lungsod',
    withoutPlaces: 'Wala pang tugmang lugar',
    noMatch:
      'Walang probinsya o lungsod na ganyan ang pangalan. Tingnan ang baybay.',
  },
  nearMe: {
    label: 'Malapit',
    locationOff: 'Naka-off ang lokasyon — pumili na lang ng probinsya',
    denied:
      'Para mauna ang pinakamalapit, payagan ang lokasyon para sa Gabay Halal. Hindi ito lumalabas sa device na ito.',
    unavailable:
      'Para mauna ang pinakamalapit, i-on ang Location sa settings ng phone mo.',
    timeout: 'Hindi makuha ang lokasyon mo',
  },
  order: {
    nearest: 'pinakamalapit muna',
    approximate: 'pinakamalapit muna, tantiya lang',
  },
  correction: 'Mga resulta para sa “{{text}}”',
  savedDirectory: 'Gamit ang naka-save na direktoryo ({{date}})',
  filters: {
    title: 'Mga filter',
    titleWithCount: 'Mga filter ({{activeCount}})',
    badges: 'Ayon sa mismong lugar',
    hours: 'Oras ng pagbubukas',
    city: 'Lungsod o bayan',
    allCities: 'Buong {{province}}',
    cityHint: 'Pumili muna ng probinsya para makapili ng lungsod.',
    reset: 'I-reset',
    show_one: 'Ipakita ang {{count, grouped}} lugar',
    show_other: 'Ipakita ang {{count, grouped}} lugar',
  },
  hours: {
    any: 'Kahit kailan',
    open: 'Bukas ngayon',
    unknown: 'Hindi alam ang oras',
    unknownCount_one:
      'May {{count, grouped}} pang lugar na hindi alam ang oras',
    unknownCount_other:
      'May {{count, grouped}} pang lugar na hindi alam ang oras',
    showUnknown: 'Ipakita',
    unknownNote: 'Maaaring bukas ang mga ito. Magtanong muna bago pumunta.',
  },
  noMatch: {
    title: 'Walang tugmang lugar',
    withText:
      'Walang nahanap para sa “{{text}}”. Bawasan ang salita o ibahin ang baybay.',
    withTextAndFilters:
      'Walang nahanap para sa “{{text}}” sa mga filter na ito: {{filters}}.',
    withFilters: 'Walang nahanap sa mga filter na ito: {{filters}}.',
    clear: 'Alisin ang mga filter',
    add: 'Magdagdag ng lugar',
  },
  error: {
    title: 'Hindi ma-load ang mga lugar',
    message: 'Nasa phone mo pa rin ang naka-save na direktoryo. Subukan ulit.',
  },
  download: {
    title: 'Kumonekta nang isang beses para ma-download ang direktoryo',
    message:
      'Pagkatapos nito, gagana ang paghahanap, mapa at mga paalala kahit walang signal.',
    action: 'I-download',
    inProgress: 'Dina-download ang direktoryo',
    inProgressMessage: 'Sandali lang ito, at gagana na kahit walang signal.',
    offline:
      'Offline ka. I-on ang Wi-Fi o mobile data at kusang magsisimula ang download.',
    failed: 'Hindi natapos ang download. Tingnan ang signal at subukan ulit.',
    storage_full: 'Puno na ang storage ng phone. Magbakante at subukan ulit.',
  },
};
