import { useOverlayState } from '../../context/OverlayContext.js';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function FloatingButton({ label, icon = 'add', onPress }) {
  const styles = useStyles();
  const toastClearance = useOverlayState(({ toast, toastHeight }) =>
    toast ? toastHeight + SPACING.page : 0,
  );
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.button, { marginBottom: toastClearance }]}
    >
      <Icon name={icon} color="onBrand" size={30} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: SPACING.page,
    bottom: SPACING.card,
    width: SIZES.floatingButton,
    height: SIZES.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.brand,
    boxShadow: colors.raisedShadow,
  },
}));
