// Attributions and licence names are legal notices, so they are not translated.

export const DATA_CREDITS = [
  {
    subject: 'places',
    notice: '© OpenStreetMap contributors, Open Database License (ODbL)',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    subject: 'boundaries',
    notice:
      'NAMRIA and PSA via OCHA, CC BY 3.0 IGO; philippines-json-maps, MIT License',
    url: 'https://github.com/faeldon/philippines-json-maps',
  },
  {
    subject: 'coastline',
    notice: '© OpenStreetMap contributors via geo-maps, ODbL',
    url: 'https://github.com/simonepri/geo-maps',
  },
  {
    subject: 'streetMaps',
    notice: '© Mapbox © OpenStreetMap',
    url: 'https://www.mapbox.com/about/maps/',
  },
] as const;

export const SOFTWARE_CREDITS = [
  {
    license: 'SIL Open Font License 1.1',
    notice: 'Nunito, © 2014 The Nunito Project Authors',
    url: 'https://openfontlicense.org',
  },
  {
    license: 'MIT License',
    notice:
      'React, React Native, React Navigation, Adhan, Async Storage, date-fns, Feather icons, FlashList, i18next, libphonenumber-js, Nitro SQLite, React Hook Form, React Native SVG, rnmapbox/maps, TanStack Query, Zod, Zustand',
    url: 'https://opensource.org/license/mit',
  },
  {
    license: 'Apache License 2.0',
    notice: 'Material Design Icons, Notifee',
    url: 'https://www.apache.org/licenses/LICENSE-2.0',
  },
  {
    license: 'ISC License',
    notice: 'Supercluster',
    url: 'https://opensource.org/license/isc-license-txt',
  },
] as const;
