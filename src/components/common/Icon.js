import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../context/ThemeContext.js';

/** A decorative Ionicon. `color` is a palette key. */
export function Icon({ name, size = 22, color = 'brandText' }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
