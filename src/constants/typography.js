import { colors } from './colors';

// Android finds a font by its file name and iOS by its PostScript name, so the
// two are the same. Never combine a family with `fontWeight`.
export const fonts = {
  regular: 'Montserrat-Regular',
  medium: 'Montserrat-Medium',
  semiBold: 'Montserrat-SemiBold',
  serif: 'CormorantGaramond-SemiBold',
};

export const MAX_FONT_SCALE = 1.6;

const createSansStyle = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontVariant: ['tabular-nums'],
  color: colors.text,
});

const createSerifStyle = (fontSize, lineHeight) => ({
  fontFamily: fonts.serif,
  fontSize,
  lineHeight,
  fontVariant: ['lining-nums'],
  color: colors.bar,
});

/** The variants of `Text`. */
export const typography = {
  display: createSerifStyle(34, 40),
  heading: createSerifStyle(27, 32),
  amount: { ...createSansStyle(fonts.semiBold, 20, 26), color: colors.bar },
  title: createSansStyle(fonts.semiBold, 17, 23),
  body: createSansStyle(fonts.regular, 14, 20),
  bodyMedium: createSansStyle(fonts.medium, 14, 20),
  bodyStrong: createSansStyle(fonts.semiBold, 14, 20),
  small: createSansStyle(fonts.regular, 13, 18),
  smallMedium: createSansStyle(fonts.medium, 13, 18),
  smallStrong: createSansStyle(fonts.semiBold, 13, 18),
  caption: {
    ...createSansStyle(fonts.regular, 12, 17),
    color: colors.textSecondary,
  },
  captionMedium: createSansStyle(fonts.medium, 12, 17),
  footnote: {
    ...createSansStyle(fonts.regular, 11, 15),
    color: colors.textSecondary,
  },
  badge: createSansStyle(fonts.semiBold, 11, 15),
  overline: {
    ...createSansStyle(fonts.semiBold, 11, 16),
    color: colors.goldText,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
};

/**
 * The text style of a `TextInput`. It has no `lineHeight`, which shifts a
 * single line on iOS, and no outline, as the field's border shows the focus.
 */
export const inputTextStyle = {
  fontFamily: fonts.regular,
  fontSize: 14,
  color: colors.text,
  outlineStyle: 'solid',
  outlineWidth: 0,
};
