import type { iqamah as english } from '../en/iqamah';
import type { Translation } from '../Translation';

export const iqamah: Translation<typeof english> = {
  iqamahAt: 'Iqamah ng {{prayer}} nang {{time}}',
  badge: 'Iqamah ng {{prayer}}, {{time}}',
  titleToday: 'Iqamah ngayon',
  titleOnDay: 'Iqamah, {{day}}',
  philippineTime: 'Oras sa Pilipinas',
  previousDay: 'Nakaraang araw',
  nextDay: 'Susunod na araw',
  backToToday: 'Bumalik sa araw na ito',
  session: "Jumu'ah {{number}}",
  fridays: 'Tuwing Biyernes',
  offset: 'adhan + {{minutes}} min',
  now: 'ngayon na',
  inMinutes: '{{minutes}} min na lang',
  inHours: '{{hours}} oras pa',
  inHoursAndMinutes: '{{hours}} oras {{minutes}} min pa',
  next: 'Susunod',
  noTimesOnDay: 'Walang nakatalang oras ng iqamah sa araw na ito.',
  remindMe: 'Paalalahanan ako bago ang iqamah',
  loadFailed: 'Hindi mabuksan ang mga oras ng iqamah',
  noTimetable: {
    title: 'Wala pang oras ng iqamah',
    message:
      'Dito ka ba nagdarasal? Ipadala ang mga oras na nakapaskil sa masjid para makapagtakda ng paalala ang lahat.',
    action: 'Ipadala ang mga oras',
  },
  calculated: {
    title: 'Kalkuladong oras ng salah',
    note: 'Simula ng bawat salah ngayong araw, oras sa Pilipinas. Hindi ito ang oras ng iqamah ng masjid.',
    sunrise: 'Pagsikat',
    method: 'Paraang {{method}}, Asr ayon sa Shafi‘i',
    Karachi: 'Karachi',
    MuslimWorldLeague: 'Muslim World League',
  },
  qibla: {
    title: 'Qibla {{degrees}}°',
    note: 'Pakanan mula sa tunay na hilaga. Hindi umiikot ang dial kasabay ng phone.',
    dial: 'Dial ng qibla, {{degrees}} digri mula sa hilaga',
    north: 'H',
  },
};
