import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/cards/Card.js';
import { AppText } from '../../components/common/AppText.js';
import { Icon } from '../../components/common/Icon.js';
import { IconTile } from '../../components/common/IconTile.js';
import { Touchable } from '../../components/common/Touchable.js';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { RADII } from '../../styles/tokens.js';

/** The button covers the card, so its name is the title and the description is read as text. */
export function ToolTile({ icon, title, description, isFilled = false, style, onPress }) {
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const textColor = isFilled ? 'onBrand' : undefined;
  return (
    <Card style={[isFilled && styles.filled, isPressed && styles.pressed, style]}>
      <View style={styles.iconRow}>
        <IconTile name={icon} tone={isFilled ? 'onBrand' : 'brand'} />
        <Icon name="chevron-forward" color={textColor ?? 'textSecondary'} size={20} />
      </View>
      <View>
        <AppText
          variant={isFilled ? 'screenTitle' : 'section'}
          color={textColor}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        <AppText
          variant={isFilled ? 'caption' : 'secondary'}
          color={textColor}
          maxFontSizeMultiplier={1.6}
        >
          {description}
        </AppText>
      </View>
      <Touchable
        label={title}
        onPress={onPress}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        style={StyleSheet.absoluteFill}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  filled: { borderRadius: RADII.summary, borderColor: colors.brand, backgroundColor: colors.brand },
  pressed: { opacity: 0.65 },
  iconRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
