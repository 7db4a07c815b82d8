import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/tokens.js';
import { AppText } from './AppText.js';

export function SectionHeading({ children, style }) {
  return (
    <AppText variant="section" role="heading" aria-level={2} style={[styles.heading, style]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.tiny } });
