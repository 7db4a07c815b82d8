import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { View } from 'react-native';
import { PlanFeatureContext } from '../../context/PlanGateContext.js';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { usePlanAccess } from '../../hooks/usePlanAccess.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';

// The banner does not scroll, so at full size it would leave no room for the records.
const MAX_FONT_SCALE = 1.4;

const BANNERS = {
  expired: {
    icon: 'lock-closed',
    message: 'Your plan has ended. You can read, but not edit or export.',
    actionLabel: 'Renew',
  },
  unsubscribed: {
    icon: 'lock-closed',
    message: 'You can read, but need a plan to edit or export.',
    actionLabel: 'See plans',
  },
  unconfirmed: {
    icon: 'cloud-offline',
    message: 'Editing is paused. Go online to confirm your plan.',
    actionLabel: 'Check now',
  },
  locked: {
    icon: 'lock-closed',
    message: "You need a plan to save. What you've typed stays here.",
    actionLabel: 'See plans',
  },
};

/** Says why editing is locked. Renders nothing with full access, or on a free screen with no plan. */
export function ReadOnlyBanner() {
  const styles = useStyles();
  const navigation = useNavigation();
  const planFeature = useContext(PlanFeatureContext);
  const { access } = usePlanAccess();
  if (access === 'full' || (access === 'locked' && !planFeature)) {
    return null;
  }
  const { icon, message, actionLabel } = BANNERS[access];
  const textProps = { color: 'warning', maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <View style={styles.banner}>
      <Icon name={icon} color="warning" size={20} />
      <AppText {...textProps} variant="secondary" style={styles.message}>
        {message}
      </AppText>
      <Touchable
        label={actionLabel}
        onPress={() => navigation.navigate('Paywall', { planFeature })}
        style={styles.action}
      >
        <AppText {...textProps} variant="label">
          {actionLabel}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    padding: SPACING.small,
    paddingLeft: SPACING.gap,
    borderRadius: RADII.button,
    backgroundColor: colors.warningTint,
  },
  message: { flex: 1 },
  action: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.warning,
  },
}));
