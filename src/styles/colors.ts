export const brandColors = { charcoal: '#292B2D', mint: '#C6FFD1' } as const;

export const lightColors = {
  background: '#F4F4F4',
  surface: '#FFFFFF',
  text: '#292B2D',
  /** Text on a `text` fill: primary buttons and selected controls. */
  onText: '#FFFFFF',
  secondaryText: '#62666A',
  border: '#E5E5EA',
  controlTrack: '#8A8F94',
  controlThumb: '#FFFFFF',
  scrim: 'rgba(20, 22, 24, 0.5)',
  accent: '#14734B',
  accentTint: '#E6F6EC',
  highlight: '#C6FFD1',
  onHighlight: '#17301F',
  input: '#EFFFF5',
  inputBorder: '#BFE3CD',
  /** Toasts and hero cards, which are dark in both themes. */
  charcoal: '#292B2D',
  onCharcoal: '#FFFFFF',
  food: '#B4500F',
  foodTint: '#FFEEDD',
  mosque: '#14734B',
  mosqueTint: '#DFF5E8',
  stay: '#5548B8',
  stayTint: '#ECEAFB',
  business: '#17639F',
  businessTint: '#E1F0FD',
  warning: '#7A5600',
  warningTint: '#FFF4D1',
  error: '#C41E3A',
  errorTint: '#FDE8EB',
  mapWater: '#E2ECF2',
  mapLand: '#FBFAF5',
  mapCoast: '#C3CFD4',
  clusterRing: '#3DB87A',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#141618',
  surface: '#212427',
  text: '#F2F4F3',
  onText: '#141618',
  secondaryText: '#A6ACB0',
  border: '#33373B',
  controlTrack: '#6B7176',
  controlThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',
  accent: '#74E1A0',
  accentTint: '#1B3327',
  highlight: '#C6FFD1',
  onHighlight: '#17301F',
  input: '#1B3327',
  inputBorder: '#2F5440',
  charcoal: '#33373B',
  onCharcoal: '#FFFFFF',
  food: '#FFB578',
  foodTint: '#3A2A1B',
  mosque: '#74E1A0',
  mosqueTint: '#1B3327',
  stay: '#BEBBE7',
  stayTint: '#2B2946',
  business: '#8CC8FF',
  businessTint: '#1A2E41',
  warning: '#FFD873',
  warningTint: '#3A3115',
  error: '#FF9AA8',
  errorTint: '#3F1D23',
  mapWater: '#111C24',
  mapLand: '#272C2E',
  mapCoast: '#434C52',
  clusterRing: '#74E1A0',
};

/** A foreground colour that has a matching `…Tint` background. */
export type Tone =
  | 'accent'
  | 'food'
  | 'mosque'
  | 'stay'
  | 'business'
  | 'warning'
  | 'error';
