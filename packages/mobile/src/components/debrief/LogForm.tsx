// The optional details that the user adds to a drive.
import { StyleSheet, View } from 'react-native';
import {
  CONDITION_TAGS,
  MAX_NOTE_LENGTH,
  type ConditionTag,
  type Session,
} from '@gapwise/shared/session/sessionSchema';
import { CONDITION_LABELS } from '../../config/conditionLabels';
import { SPACE } from '../../theme/metrics';
import AppText from '../AppText';
import Chip from '../Chip';
import Row from '../Row';
import Section from '../Section';
import TextField from '../TextField';
import LearnerField from './LearnerField';
import NightTimeField from './NightTimeField';

interface LogFormProps {
  session: Session;
  onChange(session: Session): void;
}

export default function LogForm({ session, onChange }: LogFormProps) {
  function toggleTag(toggledTag: ConditionTag) {
    const tags = CONDITION_TAGS.filter(tag =>
      tag === toggledTag
        ? !session.tags.includes(tag)
        : session.tags.includes(tag)
    );
    onChange({ ...session, tags });
  }

  return (
    <Section title="For the log (optional)">
      <View style={styles.field}>
        <AppText variant="detail">Conditions</AppText>
        <Row gap="sm" wrap>
          {CONDITION_TAGS.map(tag => (
            <Chip
              key={tag}
              role="checkbox"
              label={CONDITION_LABELS[tag]}
              isSelected={session.tags.includes(tag)}
              onPress={() => toggleTag(tag)}
            />
          ))}
        </Row>
      </View>
      <View style={styles.field}>
        <AppText variant="detail">Day or night</AppText>
        <NightTimeField
          nightSec={session.nightSec}
          durationSec={session.durationSec}
          onChange={nightSec => onChange({ ...session, nightSec })}
        />
      </View>
      <View style={styles.field}>
        <LearnerField
          learnerName={session.learnerName}
          onChange={learnerName => onChange({ ...session, learnerName })}
        />
      </View>
      <TextField
        label="Note"
        hint={`${session.note.length}/${MAX_NOTE_LENGTH}`}
        placeholder="What went well, and what to practise next"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={session.note}
        onChangeText={note => onChange({ ...session, note })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm, marginBottom: SPACE.sm },
});
