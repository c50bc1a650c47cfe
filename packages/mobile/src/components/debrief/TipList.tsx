// The coaching tips, each with its evidence from this drive.
import { StyleSheet } from 'react-native';
import { describeTipEvidence } from '@gapwise/shared/session/coaching';
import type { Session } from '@gapwise/shared/session/sessionSchema';
import Card from '../Card';
import IconTile from '../IconTile';
import Section from '../Section';
import TitledText from '../TitledText';

interface TipListProps {
  session: Session;
}

export default function TipList({ session }: TipListProps) {
  return (
    <Section title="Coaching tips">
      {session.tips.map(tip => (
        <Card key={tip} testID="tip" style={styles.tip}>
          <IconTile name="tip" />
          <TitledText title={tip} detail={describeTipEvidence(tip, session)} />
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ tip: { flexDirection: 'row' } });
