// A goal in whole hours. A valid value is stored as it is typed.
import { useState } from 'react';
import {
  MAX_GOAL_HOURS,
  parseGoalHours,
} from '@gapwise/shared/session/settingsSchema';
import TextField from '../TextField';

interface GoalFieldProps {
  label: string;
  goalHours: number | null;
  onChange(goalHours: number | null): void;
}

export default function GoalField({
  label,
  goalHours,
  onChange,
}: GoalFieldProps) {
  const [initialGoalHours] = useState(goalHours);
  const [text, setText] = useState(String(goalHours ?? ''));

  function handleChangeText(nextText: string) {
    const result = parseGoalHours(nextText);
    setText(nextText);
    // Invalid text must not leave its valid prefix stored, as 100 for "1000".
    onChange(result.success ? result.output : initialGoalHours);
  }

  return (
    <TextField
      label={label}
      placeholder="No goal"
      inputMode="numeric"
      returnKeyType="done"
      value={text}
      error={
        parseGoalHours(text).success
          ? null
          : `Enter whole hours from 1 to ${MAX_GOAL_HOURS}, or leave it empty.`
      }
      onChangeText={handleChangeText}
    />
  );
}
