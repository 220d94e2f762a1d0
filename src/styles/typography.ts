// Android selects a weight by font family only, so no style sets fontWeight.
export const fontFamilies = {
  regular: 'Commissioner-Regular',
  medium: 'Commissioner-Medium',
  semiBold: 'Commissioner-SemiBold',
  bold: 'Commissioner-Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  display: { fontSize: 32, lineHeight: 40, fontFamily: fontFamilies.bold },
  title: { fontSize: 24, lineHeight: 30, fontFamily: fontFamilies.bold },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.bold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
} as const;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

/** Large variants grow less, so that a long word or amount fits one line. */
export const MAX_FONT_SCALE_BY_VARIANT: Record<TextVariant, number> = {
  display: 1.2,
  title: 1.5,
  heading: 1.7,
  body: MAX_FONT_SCALE,
  label: MAX_FONT_SCALE,
  caption: MAX_FONT_SCALE,
};
