// A centred message for a screen with nothing to show, and what to do next.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/metrics';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconTile from './IconTile';
import Row from './Row';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons. */
  children: ReactNode;
}

export default function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.content}>
      <IconTile name={icon} size={56} />
      <AppText variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      <Row gap="sm" wrap style={styles.actions}>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
  },
  text: { maxWidth: 480, textAlign: 'center' },
  actions: { marginTop: SPACE.xs },
});
