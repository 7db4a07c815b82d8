import { View } from 'react-native';
import { Card } from '../../components/cards/Card.js';
import { AppText } from '../../components/common/AppText.js';
import { Icon } from '../../components/common/Icon.js';
import { IconTile } from '../../components/common/IconTile.js';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { RADII } from '../../styles/tokens.js';

export function ToolTile({ icon, title, description, isFilled = false, style, onPress }) {
  const styles = useStyles();
  const textColor = isFilled ? 'onBrand' : undefined;
  return (
    <Card label={title} onPress={onPress} style={[isFilled && styles.filled, style]}>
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
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  filled: { borderRadius: RADII.summary, borderColor: colors.brand, backgroundColor: colors.brand },
  iconRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
