import type { detail as english } from '../en/detail';
import type { Translation } from '../Translation';

export const detail: Translation<typeof english> = {
  footer: 'Kumpirmahin sa establisimyento kung halal.',
  suggestCorrection: 'Magmungkahi ng pagwawasto',
  share: 'Ibahagi',
  shareFailed: 'Hindi maibahagi. Subukan ulit.',
  copy: 'Kopyahin',
  copied: 'Nakopya na',
  copyFailed: 'Hindi makopya. Subukan ulit.',
  copyAddress: 'Kopyahin ang address',
  actions: {
    directions: 'Direksyon',
    call: 'Tawagan',
    website: 'Website',
    facebook: 'Facebook',
  },
  chooseNumber: 'Pumili ng numero',
  mapsFailed: 'Walang mabuksang app ng mapa. Kopyahin na lang ang coordinates.',
  dialerFailed: 'Hindi mabuksan ang dialer. Ang numero ay {{number}}.',
  linkFailed: 'Hindi mabuksan ang link na ito.',
  statement: 'Pahayag tungkol sa halal',
  badgeOnly:
    'Nakalista ito sa pinagmulan bilang “{{badge}}”, at walang ibang detalye.',
  noClaim: 'Walang pahayag na halal',
  noClaimMessage:
    'Hindi sinasabi ng pinagmulan kung halal ang lugar na ito. Magtanong muna bago kumain o bumili.',
  source: 'Pinagmulan: {{label}} · sinuri noong {{date}}',
  stale: {
    title: 'Mahigit isang taon nang hindi nasusuri',
    message: 'Baka may nagbago na. Galing ka ba rito kamakailan?',
    action: 'Magpadala ng pagwawasto',
  },
  nearby: {
    mosque: {
      title: 'Pinakamalapit na masjid',
      empty: 'Walang nakalistang masjid sa loob ng {{distance}} km.',
    },
    food: {
      title: 'Pinakamalapit na kainang halal',
      empty: 'Walang nakalistang kainang halal sa loob ng {{distance}} km.',
    },
    caption: 'Mula sa lugar na ito',
    failed: 'Hindi ma-load ang mga kalapit na lugar.',
    add: 'Magdagdag ng lugar',
  },
  removed: {
    title: 'Wala na sa listahan',
    message:
      'Inalis na sa direktoryo ang lugar na ito. Maaaring nagsara o lumipat na ito.',
  },
  noDirectory: {
    title: 'Walang direktoryo sa phone na ito',
    message: 'I-download ito sa Hanapin para makita ang lugar na ito.',
  },
  failed: {
    title: 'Hindi mabuksan ang lugar na ito',
    message: 'Hindi mabasa ang direktoryo sa phone na ito.',
  },
  browse: 'Maghanap ng lugar',
  subcategories: {
    restaurant: 'Restawran',
    cafe: 'Kapihan',
    fast_food: 'Fast food',
    food_court: 'Food court',
    bakery: 'Panaderya',
    carinderia: 'Karinderya',
    mosque: 'Masjid',
    prayer_room: 'Silid-dasalan',
    hotel: 'Hotel',
    guest_house: 'Bahay-panuluyan',
    hostel: 'Hostel',
    resort: 'Resort',
    butcher: 'Tindahan ng karne',
    grocery: 'Groseri',
    supermarket: 'Supermarket',
    convenience: 'Convenience store',
    clothes: 'Tindahan ng damit',
    shop: 'Tindahan',
    service: 'Serbisyo',
  },
};
