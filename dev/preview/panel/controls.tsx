import {useState, type ReactElement} from 'react';

export interface Action {
  label: string;
  isSelected?: boolean;
  /** A returned string is shown as the result. */
  run(): string | void | Promise<string | void>;
}

/** A row of buttons. They are disabled while one runs, and its result or error appears below. */
export function ActionRow({actions}: {actions: Action[]}): ReactElement {
  const [isBusy, setIsBusy] = useState(false);
  const [result, setResult] = useState({text: '', isError: false});

  async function runAction(action: Action): Promise<void> {
    setIsBusy(true);
    setResult({text: 'Working…', isError: false});
    try {
      setResult({text: (await action.run()) ?? '', isError: false});
    } catch (error) {
      setResult({text: (error as Error).message, isError: true});
    }
    setIsBusy(false);
  }

  return (
    <>
      <div className="row">
        {actions.map(action => (
          <button
            key={action.label}
            disabled={isBusy}
            aria-pressed={action.isSelected}
            onClick={() => runAction(action)}>
            {action.label}
          </button>
        ))}
      </div>
      {result.text !== '' && (
        <p role="status" className={result.isError ? 'error' : undefined}>
          {result.text}
        </p>
      )}
    </>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({label, isOn, onChange}: ToggleProps): ReactElement {
  return (
    <label className="toggle">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  options: {value: Value; label: string}[];
  onChange(value: Value): void;
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label className="field">
      {label}
      <select value={value} onChange={event => onChange(event.target.value as Value)}>
        {options.map(option => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}
