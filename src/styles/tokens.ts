export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { input: 14, card: 20, hero: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  input: 52,
  button: 56,
  searchBar: 56,
  categoryTile: 66,
  /** Height of the Add button above the tab bar, which content must clear. */
  tabBarOverhang: 28,
} as const;

export const listRowLayout = {
  minHeight: sizes.input,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  paddingVertical: spacing.sm,
} as const;

export const shadows = {
  card: '0 2px 8px rgba(0, 0, 0, 0.06)',
  raised: '0 6px 20px rgba(0, 0, 0, 0.16)',
} as const;

// Each weight is its own family, named by PostScript name. Setting fontWeight
// as well would make Android fall back to the system font.
export const fonts = {
  regular: 'Nunito-Regular',
  semiBold: 'Nunito-SemiBold',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 30 },
  subheading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionBold: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;
