import { View } from 'react-native';
import { AppText } from '../components/common/AppText.js';
import { Icon } from '../components/common/Icon.js';
import { Touchable } from '../components/common/Touchable.js';
import { createThemedStyles } from '../context/ThemeContext.js';
import { RADII, SPACING } from '../styles/tokens.js';

const TAB_ICONS = {
  Home: 'home',
  Records: 'calendar',
  Case: 'folder',
  Tools: 'calculator',
  Settings: 'settings',
};

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Main" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name, params }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'brandText' : 'textSecondary';
        return (
          <Touchable
            key={key}
            role="tab"
            label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, params)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                color={color}
              />
            </View>
            <AppText
              variant={isSelected ? 'badge' : 'small'}
              color={color}
              maxFontSizeMultiplier={1.15}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.small },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.brandTint },
}));
