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
