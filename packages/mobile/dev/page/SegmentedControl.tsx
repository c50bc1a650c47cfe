// A row of radio buttons that sets one input of the simulator.
import {
  simulatorStore,
  useSimulator,
  type SimulatorInputs,
} from '../simulatorStore';

interface SegmentedControlProps<Name extends keyof SimulatorInputs> {
  name: Name;
  label: string;
  /** The caption of each value, in display order. */
  options: Record<SimulatorInputs[Name] & string, string>;
}

export default function SegmentedControl<Name extends keyof SimulatorInputs>({
  name,
  label,
  options,
}: SegmentedControlProps<Name>) {
  const selectedValue = useSimulator(state => state[name]);

  return (
    <fieldset>
      <legend>{label}</legend>
      <div className="segments">
        {Object.entries<string>(options).map(([value, caption]) => (
          <label key={value}>
            <input
              type="radio"
              name={name}
              checked={value === selectedValue}
              onChange={() => simulatorStore.setState({ [name]: value })}
            />
            {caption}
          </label>
        ))}
      </div>
    </fieldset>
  );
}
