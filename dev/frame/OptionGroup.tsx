import type { ReactElement } from 'react';

interface OptionGroupProps<Value> {
  label: string;
  /** Values by button text. */
  options: Record<string, NoInfer<Value>>;
  value: Value;
  onChange(value: Value): void;
}

export function OptionGroup<Value>(props: OptionGroupProps<Value>): ReactElement {
  return (
    <div className="control-row">
      <span>{props.label}</span>
      <div className="option-group" role="radiogroup" aria-label={props.label}>
        {Object.entries(props.options).map(([text, value]) => (
          <button
            key={text}
            role="radio"
            aria-checked={value === props.value}
            onClick={() => props.onChange(value)}
          >
            {text}
          </button>
        ))}
      </div>
    </div>
  );
}
