import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext.js';
import { BRAND_MARK } from '../../styles/brandMark.js';

export function BrandMark({ size }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={BRAND_MARK.cornerRadius} fill={colors.brand} />
      <Path
        d={BRAND_MARK.path}
        stroke={colors.onBrand}
        strokeWidth={BRAND_MARK.strokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
