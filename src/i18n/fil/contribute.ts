import type { contribute as english } from '../en/contribute';
import type { Translation } from '../Translation';

export const contribute: Translation<typeof english> = {
  titles: {
    new: 'Magdagdag ng lugar',
    correction: 'Iwasto ang lugar',
    edit: 'Baguhin ang isinumite',
    history: 'Mga isinumite',
  },
  kinds: { new: 'Bagong lugar', correction: 'Pagwawasto' },
  submit: 'Isumite',
  optional: 'Opsyonal',
  sections: {
    report: 'Ano ang nagbago?',
    place: 'Ang lugar',
    iqamah: 'Mga oras ng iqamah',
    claims: 'Mga pahayag ng lugar',
    location: 'Lokasyon',
    contact: 'Contact at oras',
    editor: 'Para sa editor',
  },
  reports: {
    details: 'Mga detalye nito',
    closed: 'Nagsara na',
    not_halal: 'Hindi na halal',
  },
  fields: {
    category: 'Kategorya',
    name: 'Pangalan',
    province: 'Probinsya',
    city: 'Lungsod o bayan',
    address: 'Address',
    pin: 'Pin sa mapa',
    sourceLabel: 'Saan ito nakasaad?',
    halalStatement: 'Pahayag tungkol sa halal',
    phone: 'Numero ng phone',
    website: 'Website',
    facebook: 'Facebook page',
    hoursText: 'Mga oras na bukas',
    note: 'Mensahe',
    email: 'Iyong e-mail',
  },
  placeholders: {
    category: 'Pumili ng kategorya',
    name: 'Gaya ng nasa karatula',
    province: 'Pumili ng probinsya',
    city: 'Halimbawa, Marawi',
    address: 'Kalye, barangay o palatandaan',
    sourceLabel: 'Karatula, menu, may-ari',
    halalStatement: 'Ayon mismo sa lugar',
    hoursText: 'Hal. Mo-Sa 08:00-20:00',
    note: 'Anumang makatutulong sa pagsusuri',
    reportNote: 'Paano mo nalaman, at kailan pa?',
  },
  hints: {
    pin: 'Mas mabilis mailista ang lugar kapag may pin.',
    keptPin: 'Mananatili ang nakalistang puwesto kung walang bagong pin.',
    source:
      'May idinagdag kang pahayag. Tiyaking nakasaad din ito sa pinagmulang ito.',
    phone: 'Hindi namin makilala ang numerong ito. Pakisuri.',
    email: 'Para sa tanong ng editor. Hindi ilalathala.',
    freeTextHours:
      'Ipapakita gaya ng pagkakasulat, nang walang “Bukas ngayon”.',
  },
  consent:
    'Pumapayag akong ipadala ang inilagay ko rito sa mga editor, na maaaring maglathala ng detalye ng lugar. Mananatiling pribado ang e-mail ko, at hindi ipapadala ang sarili kong lokasyon.',
  errors: {
    category: 'Pumili ng kategorya',
    name: 'Maglagay ng pangalang may {{min}} hanggang {{max}} karakter',
    province: 'Pumili ng probinsya',
    pin: 'Ilagay ang pin sa loob ng Pilipinas',
    iqamahTime: 'Maglagay ng oras mula {{earliest}} hanggang {{latest}}',
    iqamahOffset: 'Maglagay ng 0 hanggang {{max}} minuto',
    source: 'Sabihin kung saan mo ito nakita o narinig',
    phone:
      'Sundin ang format na 0917\u00a0555\u00a00100 o +63\u00a0917\u00a0555\u00a00100',
    link: 'Maglagay ng link na nagsisimula sa https://',
    facebook: 'Maglagay ng https link gaya ng facebook.com/amina',
    email: 'Maglagay ng e-mail gaya ng name@example.com',
    consent: 'Lagyan ng tsek ang kahon para maipadala ito',
    tooLong: 'Hanggang {{max, grouped}} karakter lamang',
    unchanged: 'Baguhin ang isang detalye, o ilarawan dito ang problema',
  },
  iqamah: {
    intro:
      'Kung kailan nagsisimula ang jama’ah, hindi ang adhan. Ilagay ang mga alam mo.',
    modes: { fixed: 'Takdang oras', offset: 'Min mula adhan' },
    switchMode: '{{prayer}}: {{mode}}. Palitan',
    example: 'hal. {{value}}',
    keptTime:
      'Mananatili ang nakalistang oras. Para alisin ito, sabihin sa mensahe.',
    addSession: "Magdagdag ng Jumu'ah",
  },
  hours: {
    choose: 'Pumili ng araw at oras',
    opens: 'Nagbubukas',
    closes: 'Nagsasara',
    addPeriod: 'Magdagdag ng ibang oras',
    removePeriod: 'Alisin ang mga oras na ito',
    alwaysOpen: 'Bukas 24 oras, araw-araw',
    apply: 'Gamitin ang mga oras na ito',
    noDays: 'Pumili ng kahit isang araw',
    invalidTime: 'Maglagay ng oras gaya ng {{example}}',
  },
  chooser: {
    needsDirectory:
      'Kailangan ng direktoryo para magwasto. Puwede ka nang magdagdag ng bagong lugar.',
    title: 'Aling lugar?',
    search: 'Pangalan o lungsod',
    prompt: 'Hanapin ang lugar na kailangang iwasto.',
    noMatch: 'Walang tumugmang lugar',
    noMatchMessage: 'Suriin ang baybay, o idagdag ito bilang bagong lugar.',
    addNew: 'Magdagdag ng bagong lugar',
    more: 'Kumpletuhin ang pangalan para makita ang iba pang lugar.',
    change: 'Pumili ng ibang lugar',
  },
  similar: {
    title: 'Nakalista na ba ito?',
    message: 'I-tap ang lugar para iwasto na lang ito.',
    dismiss: 'Ibang lugar ito',
  },
  draft: {
    restored: 'Narito ang iyong draft',
    restoredMessage: 'Naka-save ito sa phone na ito at hindi pa naipapadala.',
    discard: 'Itapon ang draft',
    discardTitle: 'Itapon ang draft na ito?',
    discardMessage: 'Mabubura ang inilagay mo rito.',
    confirmDiscard: 'Itapon',
    saveFailed:
      'Hindi na-save ang draft. Magbawas ng laman ng phone bago umalis.',
    untitled: 'Lugar na walang pangalan',
    status: 'Draft',
    tapToResume: 'I-tap para ituloy',
    resume: 'Ituloy ang draft ng {{name}}',
  },
  missing: {
    title: 'Wala na ito rito',
    message: 'Inalis na sa direktoryo ang lugar, o naipadala na ang isinumite.',
  },
  loadFailed: {
    title: 'Hindi ito mabuksan',
    message: 'Walang nawala. Pakisubukan muli.',
  },
  limit: {
    title: 'Subukan ulit mamaya',
    message:
      'Hanggang {{limit}} ang maipapadala bawat oras. Naka-save ito bilang draft, at maipapadala mo ito pagkalipas ng {{minutes}} min.',
  },
  toasts: {
    queued: 'Ipapadala kapag online na',
    sent: 'Salamat — susuriin ito ng editor',
    delayed: 'Busy ang server. Susubukan ulit maya-maya',
    failed: 'Hindi naipadala ang {{name}}',
  },
  history: {
    emptyTitle: 'Wala ka pang isinumite',
    emptyMessage:
      'May alam ka bang lugar na wala rito, o detalyeng mali? Sabihin sa amin, kahit walang signal.',
    justNow: 'Ngayon lang',
    statuses: {
      queued: 'Nakapila',
      sending: 'Ipinapadala',
      sent: 'Naipadala',
      failed: 'Pumalya',
    },
    waitingForNetwork:
      'Naka-save sa phone na ito hanggang magkaroon ng koneksyon.',
    onItsWay: 'Papunta na sa mga editor.',
    nextAttempt:
      'Hindi nakarating ({{attempt}} sa {{max}} na subok). Uulitin pagkalipas ng {{minutes}} min.',
    received:
      'Nasa mga editor na ito. Kapag inaprubahan, lalabas ito sa update ng direktoryo.',
    failures: {
      unreachable: 'Hindi naabot ang server matapos ang {{attempts}} subok.',
      serverError:
        'Hindi ito natanggap ng server matapos ang {{attempts}} subok.',
      refused: 'Tinanggihan ito ng server.',
    },
    checkFields: 'Pakisuri: {{fields}}.',
    unknownPlace: 'Hindi na nakalista ang lugar na ito.',
    actionLabel: '{{action}}: {{name}}',
    deleteTitle: 'Burahin ang isinumiteng ito?',
    deleteUnsent: 'Hindi pa ito naipapadala, at mawawala ang inilagay mo.',
    deleteSent: 'Aalisin lang ito sa listahang ito. Nasa mga editor na ito.',
  },
};
