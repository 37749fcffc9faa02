import type { settings as english } from '../en/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof english> = {
  title: 'Settings',
  appVersion: 'Gabay Halal {{version}}',
  directory: {
    count_one: '{{count, grouped}} lugar ang naka-save',
    count_other: '{{count, grouped}} lugar ang naka-save',
    version: 'Direktoryo, bersyon {{version}} · {{date}}',
    missing: 'Wala pang direktoryo',
    missingCaption: 'Kumonekta nang isang beses para ma-download ito',
    check: 'Tingnan kung may update',
    checking: 'Tinitingnan…',
    updated: 'Na-update na ang direktoryo',
    up_to_date: 'Pinakabago na ang direktoryo mo',
    offline: 'Offline ka. Kumonekta at subukan ulit.',
    failed: 'Hindi makapag-update ngayon. Subukan ulit mamaya.',
    storage_full: 'Kulang ang storage. Magbakante at subukan ulit.',
  },
  submissions: {
    title: 'Mga isinumite ko',
    queued: '{{total}} nakapila',
    failed: '{{total}} hindi naipadala',
    sent: '{{total}} naipadala',
  },
  offlineMaps: {
    title: 'Mga offline na mapa',
    count_one: '{{count}} probinsya',
    count_other: '{{count}} probinsya',
  },
  language: {
    title: 'Wika',
    system: 'Kapareho ng phone',
    en: 'English',
    fil: 'Filipino',
  },
  deleteData: {
    title: 'Burahin ang lahat ng data ko',
    question: 'Burahin ang lahat ng data mo?',
    message:
      'Aalisin sa phone na ito ang mga paalala at abiso, naka-save na lugar, isinumite at draft, kamakailang hinanap, offline na mapa, at ang crash log. Hindi na maipapadala ang mga nakapila pa.\n\nMananatili ang direktoryo. Hindi na ito mababawi.',
    confirm: 'Burahin lahat',
    done: 'Nabura na ang data mo',
    failed: 'May data kang hindi nabura',
    failedMessage: 'Nasa phone pa ito. Subukan ulit, o i-restart ang app.',
  },
  crashLog: {
    title: 'Crash log',
    intro:
      'Nakatala rito kung saan sa app nagka-error. Wala itong pagkakakilanlan, lokasyon o anumang na-type mo, at lalabas lang ito sa phone kung ibabahagi mo.',
    entryCaption: '{{date}} · bersyon {{version}}',
    share: 'Ibahagi ang crash log',
    clear: 'Burahin ang log',
    cleared: 'Nabura na ang crash log',
    clearFailed: 'Hindi mabura ang log. Subukan ulit.',
    introTitle: 'Walang personal na laman',
    emptyTitle: 'Walang naitalang crash',
    emptyMessage:
      'Kapag nagka-error ang app, may maikling talang lalabas dito. Mananatili ito sa phone maliban kung ibabahagi mo.',
  },
  recovery: {
    title: 'Nagkaproblema',
    message:
      'Hindi maipakita ang screen na ito. Nasa phone pa rin ang iyong mga paalala, naka-save na lugar at isinumite.',
    retry: 'Subukan ulit',
  },
  disclaimer: {
    title: 'Paunawa',
    headline: 'Gabay, hindi tagapagsertipika',
    summary:
      'Tinitipon ng Gabay Halal ang sinasabi ng mga lugar at pampublikong sanggunian. Hindi ito nag-iinspeksyon o nagsesertipika.',
    badges: {
      title: 'Pahayag lang ang mga badge',
      text: 'Inuulit ng badge ang sinasabi ng pinagmulan. Nakasulat sa bawat lugar ang pinagmulan at kung kailan ito sinuri. Hindi nangangahulugang halal ang “Pag-aari ng Muslim” at “Vegetarian”.',
    },
    confirm: {
      title: 'Kumpirmahin sa establisimyento',
      text: 'Nagbabago ang may-ari, menu at supplier. Magtanong bago kumain, at hilinging makita ang sertipiko kung sinasabi nilang mayroon sila.',
    },
    times: {
      title: 'Oras ng dasal at qibla',
      text: 'Galing sa mga iskedyul ang oras ng iqamah, at maaari itong baguhin ng masjid anumang oras. Tantiya lang ang kinalkulang oras ng dasal at direksyon ng qibla. Sundin ang iyong masjid.',
    },
    hours: {
      title: 'Oras ng pagbubukas at layo',
      text: 'Maaaring iba ang oras kapag holiday at Ramadan. Tuwid na linya ang sukat ng layo, kaya karaniwang mas mahaba ang biyahe.',
    },
    correct: {
      title: 'May nakitang mali?',
      text: 'Buksan ang lugar at i-tap ang “Magmungkahi ng pagwawasto”. Sinusuri ng editor ang bawat isinusumite.',
    },
  },
  privacy: {
    title: 'Privacy',
    headline: 'Nananatili sa device na ito ang lokasyon',
    summary: 'Walang account, sign-up, ads o tracking.',
    location: {
      title: 'Ang lokasyon mo',
      text: 'Kinukuha lang ng app ang lokasyon mo habang naka-on ang paghahanap ng malapit sa iyo. Sa phone na ito kinukuwenta ang layo. Hindi kailanman sine-save o ipinapadala ang lokasyon mo.',
    },
    stored: {
      title: 'Nakatago sa phone na ito',
      text: 'Ang iyong mga paalala, naka-save na lugar, kamakailang hinanap, isinumite, draft, offline na mapa at settings. Walang ipinapadala kapag naghahanap ka. Lalabas lang ang crash log kung ibabahagi mo ito.',
    },
    server: {
      title: 'Ipinapadala sa aming server',
      text: 'Ang paghingi ng direktoryo, at ang mga pinili mong isumite. Kung magbibigay ka ng e-mail, kasama lang ito ng isinumite mo at hindi kailanman ilalathala. Nakikita ng server ang IP address mo kapag kumokonekta ka, pero hindi ito itinatala.',
    },
    maps: {
      title: 'Mga mapa at ibang app',
      text: 'Galing sa Mapbox ang mapa ng mga kalye. Nakikita nito ang IP address mo at ang bahagi ng mapang tinitingnan o dina-download mo, at binibilang nito ang paggamit para sa singil. Naka-off ang telemetry nito, at hindi lumilipat ang mapa sa lokasyon mo. Nagbubukas ng ibang app ang direksyon, tawag at link, at may sarili silang patakaran.',
    },
    deletion: {
      title: 'Pagbura ng data mo',
      text: 'Nililinis ng “Burahin ang lahat ng data ko” sa Settings ang phone na ito. Mananatili ang direktoryo, wika at oras ng mga huli mong pagsumite, para sa limitasyon kada oras. Hindi nito mababawi ang naipadala na.',
    },
  },
  sources: {
    title: 'Pinagmulan ng datos',
    headline: 'Mula sa open data',
    summary:
      'Nakasulat sa bawat lugar ang pinagmulan nito. Ang mga editor at mga tulad mo ang nagdaragdag ng iba pa.',
    componentCount_one: '{{count}} bahagi',
    componentCount_other: '{{count}} bahagi',
    software: 'Mga lisensyang open source',
    places: 'Mga lugar',
    boundaries: 'Hangganan ng mga lungsod at probinsya',
    coastline: 'Baybayin',
    streetMaps: 'Mapa ng mga kalye',
  },
};
