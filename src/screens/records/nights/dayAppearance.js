import { createThemedStyles } from '../../../context/ThemeContext.js';

/** The palette key of the text on each kind of day. */
export const DAY_TEXT_COLORS = {
  empty: 'textPrimary',
  payer: 'onBrand',
  receiver: 'brandText',
  planned: 'brandText',
  missed: 'warning',
};

/** The fill and outline of each kind of day, shared by the grids and their legend. */
export const useDayKindStyles = createThemedStyles((colors) => ({
  empty: { borderColor: 'transparent' },
  payer: { borderColor: colors.brand, backgroundColor: colors.brand },
  receiver: { borderColor: colors.brandText, backgroundColor: colors.brandTint },
  planned: { borderColor: colors.brandText, borderStyle: 'dashed' },
  missed: { borderColor: colors.warning, backgroundColor: colors.warningTint },
}));
