// The learner's name, with the recent names one tap away.
import { useMemo } from 'react';
import {
  isSameLearner,
  listLearners,
  MAX_LEARNER_NAME_LENGTH,
} from '@gapwise/shared/session/learners';
import { useHistory } from '../../context/AppContext';
import Chip from '../Chip';
import Row from '../Row';
import TextField from '../TextField';

interface LearnerFieldProps {
  learnerName: string;
  onChange(learnerName: string): void;
}

const RECENT_NAME_COUNT = 8;

export default function LearnerField({
  learnerName,
  onChange,
}: LearnerFieldProps) {
  const entries = useHistory(state => state.entries);
  const recentNames = useMemo(
    () => listLearners(entries).slice(0, RECENT_NAME_COUNT),
    [entries]
  );
  return (
    <>
      <TextField
        label="Learner"
        placeholder="Name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_LEARNER_NAME_LENGTH}
        value={learnerName}
        onChangeText={onChange}
      />
      {recentNames.length > 0 && (
        <Row gap="sm" wrap>
          {recentNames.map(name => {
            const isSelected = isSameLearner(name, learnerName);
            return (
              <Chip
                key={name}
                role="checkbox"
                label={name}
                isSelected={isSelected}
                onPress={() => onChange(isSelected ? '' : name)}
              />
            );
          })}
        </Row>
      )}
    </>
  );
}
