export const SPACING = { tiny: 4, small: 8, gap: 12, card: 16, page: 18, section: 24 };

export const RADII = { summary: 28, card: 24, button: 20, input: 18, tile: 15, pill: 999 };

export const SIZES = { control: 56, touchTarget: 44, floatingButton: 60 };

export const FONTS = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  extraBold: 'Figtree_800ExtraBold',
};

export const TEXT_STYLES = {
  figure: { fontFamily: FONTS.extraBold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  tabTitle: { fontFamily: FONTS.extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  screenTitle: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  section: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24 },
  rowTitle: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: FONTS.extraBold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: FONTS.extraBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: FONTS.extraBold, fontSize: 13, lineHeight: 17 },
  small: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 17 },
};

/** Display sizes are large already, so they follow the system text size only this far. */
export const MAX_FONT_SCALES = { figure: 1.2, tabTitle: 1.3, screenTitle: 1.5 };
