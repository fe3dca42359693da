import type {ReactElement} from 'react';

type ChoicesProps<Value extends string> = {
  label: string;
  options: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
};

const Choices = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement => (
  <div role="group" aria-label={label} className="choices">
    {(Object.keys(options) as Value[]).map(option => (
      <button
        key={option}
        aria-pressed={option === value}
        onClick={() => onChange(option)}>
        {options[option]}
      </button>
    ))}
  </div>
);

export default Choices;
