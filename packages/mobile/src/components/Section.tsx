// Content under a small-capitals heading.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/metrics';
import AppText from './AppText';

interface SectionProps {
  title: string;
  /** Hairline rows bring their own spacing. */
  isList?: boolean;
  children?: ReactNode;
}

export default function Section({ title, isList, children }: SectionProps) {
  return (
    <View style={!isList && styles.spaced}>
      <AppText
        role="heading"
        aria-level={2}
        variant="section"
        color="secondaryText"
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ spaced: { gap: SPACE.sm } });
