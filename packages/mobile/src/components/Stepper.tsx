// Minus and plus buttons around a display of the value that they change.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import IconButton from './IconButton';
import Row from './Row';

interface StepperProps {
  /** Completes the buttons' names, as in "Increase volume". */
  name: string;
  value: number;
  min: number;
  max: number;
  step: number;
  disabled?: boolean;
  onChange(value: number): void;
  children: ReactNode;
}

export default function Stepper({
  name,
  value,
  min,
  max,
  step,
  disabled,
  onChange,
  children,
}: StepperProps) {
  return (
    <Row style={styles.row}>
      <IconButton
        icon="minus"
        label={`Decrease ${name}`}
        disabled={disabled || value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      {children}
      <IconButton
        icon="plus"
        label={`Increase ${name}`}
        disabled={disabled || value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
