import type { reminders as english } from '../en/reminders';
import type { Translation } from '../Translation';

export const reminders: Translation<typeof english> = {
  title: 'Mga paalala',
  alert: {
    openApp: 'Buksan ang app para magpatuloy ang mga paalala',
    soundChannel: 'Paalala sa iqamah na may tunog',
    silentChannel: 'Tahimik na paalala sa iqamah',
  },
  removed: {
    title: 'Kinansela ang paalala',
    message: 'Wala na sa direktoryo ang {{name}}.',
    dismiss: 'Isara',
  },
  test: {
    action: 'Subukan ang abiso',
    title: 'Test na abiso',
    body: 'Ganito ang magiging hitsura ng mga paalala mo sa iqamah.',
    sent: 'Naipadala ang test na abiso',
    failed: 'Hindi naipadala ang test na abiso',
  },
  empty: {
    title: 'Wala pang paalala',
    message:
      'Piliin ang iyong masjid para maabisuhan bago ang iqamah at may oras pa sa wudu. Gumagana ito kahit offline.',
    action: 'Humanap ng masjid',
  },
  next: 'Susunod na paalala · {{when}}',
  lead: '{{minutes}} min mas maaga',
  noUpcomingTimes: 'Walang susunod na oras ng iqamah',
  edit: 'Baguhin ang paalala',
  editHint: 'Binubuksan ang mga setting ng paalala',
  delete: 'Burahin ang paalala',
  deleteFor: 'Burahin ang paalala para sa {{name}}',
  deleted: 'Nabura ang paalala',
  addAnother: 'Magdagdag ng masjid',
  allowAutostart: 'Payagan ang autostart para may abiso matapos mag-restart',
  coverage: {
    repeating: 'Nakatakda ang mga abiso hanggang {{date}} o higit pa',
    repeatingHint: 'Umuulit ang mga ito kahit hindi mo buksan ang app.',
    limited: 'Nakatakda ang mga abiso hanggang {{date}}, {{time}}',
    limitedHint: 'Buksan ang app bago iyon para madugtungan ang mga ito.',
    failed: 'May mga abisong hindi naitakda',
    failedHint: 'Baka may paalalang hindi dumating hangga’t hindi ito naaayos.',
    noDirectory: 'Hindi makuha ang mga oras ng iqamah',
    noDirectoryHint:
      'Darating pa rin ang mga nakatakdang abiso. Kumonekta para ma-download muli ang direktoryo.',
  },
  restrictions: {
    notifications: {
      title: 'Naka-off ang mga abiso sa Settings',
      message: 'I-on ang mga ito para makarating sa iyo ang mga paalala.',
    },
    channel: {
      title: 'May uri ng paalala na naka-off',
      message: 'I-on ito sa mga setting ng abiso ng app.',
    },
    exactAlarms: {
      title: 'Maaaring mahuli ang mga abiso',
      message:
        'Payagan ang “Mga alarm at paalala” para dumating ang mga ito sa oras.',
    },
    battery: {
      title: 'Maaaring pigilan ng pagtitipid ng baterya ang mga abiso',
      message: 'Piliin ang “Huwag i-optimize” para sa Gabay Halal.',
    },
  },
  settings: {
    title: 'Paalala sa iqamah',
    leadValue: '{{minutes}} min',
    leadHint: 'bago ang iqamah, oras para sa wudu',
    decreaseLead: 'Bawasan ang minuto',
    increaseLead: 'Dagdagan ang minuto',
    noTime: 'Walang oras',
    session: "Sesyon ng Jumu'ah",
    sound: 'Tunog',
    firstAlert: 'Unang abiso: {{day}}, {{time}} ({{prayer}})',
    choosePrayer: 'I-on ang kahit isang salah',
    save: 'I-save ang paalala',
    saved: 'Na-save ang paalala',
    unavailable: 'Hindi makita ang masjid na ito',
    unavailableHint: 'Wala ito sa direktoryong naka-save sa phone na ito.',
  },
};
