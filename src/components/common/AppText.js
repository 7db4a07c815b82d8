import { Text } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { MAX_FONT_SCALES, TEXT_STYLES } from '../../styles/tokens.js';

/** `variant` is a key of TEXT_STYLES and `color` a palette key. */
export function AppText({ variant = 'body', color, align, style, ...textProps }) {
  const { colors } = useTheme();
  const colorKey = color ?? (variant === 'secondary' ? 'textSecondary' : 'textPrimary');
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[TEXT_STYLES[variant], { color: colors[colorKey], textAlign: align }, style]}
      {...textProps}
    />
  );
}
