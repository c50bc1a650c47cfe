// The figures and charts over the saved sessions, and then their list.
import { useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { isSameLearner, listLearners } from '@gapwise/shared/session/learners';
import type { LogEntry } from '@gapwise/shared/session/logEntry';
import { CONTENT_COLUMN, SPACE } from '../../theme/metrics';
import Section from '../Section';
import ConditionHours from './ConditionHours';
import LearnerFilter from './LearnerFilter';
import PracticeTotals from './PracticeTotals';
import RedEventsChart from './RedEventsChart';
import SessionCounter from './SessionCounter';
import SessionRow from './SessionRow';
import Trend from './Trend';

interface PracticeLogProps {
  /** Newest first, and not empty. */
  allEntries: LogEntry[];
}

export default function PracticeLog({ allEntries }: PracticeLogProps) {
  const listRef = useRef<FlatList<LogEntry>>(null);
  const listOffsetRef = useRef(0);
  const [chosenLearner, setChosenLearner] = useState<string>();
  const learners = useMemo(() => listLearners(allEntries), [allEntries]);
  const hasFilter = learners.length >= 2;
  // The choice lapses when that learner's last session is renamed or deleted.
  const learner = hasFilter
    ? learners.find(name => isSameLearner(name, chosenLearner ?? ''))
    : undefined;
  const entries = learner
    ? allEntries.filter(entry => isSameLearner(entry.learnerName, learner))
    : allEntries;

  return (
    <FlatList
      ref={listRef}
      data={entries}
      renderItem={({ item }) => <SessionRow entry={item} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View
          style={styles.header}
          onLayout={({ nativeEvent }) => {
            // The margin keeps the list's heading in view.
            listOffsetRef.current = nativeEvent.layout.height - SPACE.xxl;
          }}
        >
          {hasFilter && (
            <LearnerFilter
              learners={learners}
              selectedLearner={learner}
              onSelect={setChosenLearner}
            />
          )}
          <SessionCounter
            count={entries.length}
            onShowList={() =>
              listRef.current?.scrollToOffset({ offset: listOffsetRef.current })
            }
          />
          <RedEventsChart entries={entries} />
          <PracticeTotals
            entries={entries}
            isOneLearner={!hasFilter || learner !== undefined}
          />
          {entries.length >= 2 && <Trend entries={entries} />}
          {entries.some(entry => entry.tags.length > 0) && (
            <ConditionHours entries={entries} />
          )}
          <Section title="Sessions" />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, paddingTop: SPACE.sm, paddingBottom: SPACE.xl },
  header: { gap: SPACE.xl },
});
