// Narrows Statistics to one learner.
import { ScrollView } from 'react-native';
import Chip from '../Chip';
import Row from '../Row';

interface LearnerFilterProps {
  learners: string[];
  /** Undefined selects everyone. */
  selectedLearner: string | undefined;
  onSelect(learner: string | undefined): void;
}

export default function LearnerFilter({
  learners,
  selectedLearner,
  onSelect,
}: LearnerFilterProps) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <Row role="radiogroup" aria-label="Learner" gap="sm">
        <Chip
          role="radio"
          label="Everyone"
          isSelected={selectedLearner === undefined}
          onPress={() => onSelect(undefined)}
        />
        {learners.map(name => (
          <Chip
            key={name}
            role="radio"
            label={name}
            isSelected={name === selectedLearner}
            onPress={() => onSelect(name)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
