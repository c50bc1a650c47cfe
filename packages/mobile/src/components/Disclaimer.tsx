// The disclaimer and the safety rules, shown at first launch and in About.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DISCLAIMER_TEXT, SAFETY_RULES } from '../config/disclaimer';
import { SPACE } from '../theme/metrics';
import AppText from './AppText';
import Card from './Card';
import Columns from './Columns';
import IconTile from './IconTile';
import Row from './Row';
import TitledText from './TitledText';

interface DisclaimerProps {
  /** A heading above the disclaimer's text. */
  children?: ReactNode;
}

export default function Disclaimer({ children }: DisclaimerProps) {
  return (
    <Columns
      first={
        <>
          {children}
          <AppText>{DISCLAIMER_TEXT}</AppText>
        </>
      }
      second={
        <Card style={styles.card}>
          {SAFETY_RULES.map(({ icon, title, detail }) => (
            <Row key={title} style={styles.rule}>
              <IconTile name={icon} />
              <TitledText title={title} detail={detail} />
            </Row>
          ))}
        </Card>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg },
  rule: { alignItems: 'flex-start' },
});
