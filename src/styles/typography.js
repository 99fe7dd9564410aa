// Android does not map fontWeight to a bundled file, so each weight is its own family.
export const fonts = {
  regular: 'Lato-Regular',
  bold: 'Lato-Bold',
  black: 'Lato-Black',
};

export const typography = {
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  subtitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  heading: { fontFamily: fonts.black, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: fonts.black, fontSize: 20, lineHeight: 26 },
  display: { fontFamily: fonts.black, fontSize: 28, lineHeight: 34 },
  // A lineHeight misaligns the text of a single-line TextInput on iOS.
  input: { fontFamily: fonts.regular, fontSize: 16 },
};

/** The font scale limit of text in a control that cannot grow, such as a tab or the stepper. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
