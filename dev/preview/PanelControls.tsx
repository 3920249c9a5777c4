import type {PropsWithChildren, ReactElement} from 'react';

/** `signalLoss` becomes `signal loss`. */
function toLabel(identifier: string): string {
  return identifier.replace(
    /(?<=[a-z])[A-Z]/g,
    letter => ` ${letter.toLowerCase()}`,
  );
}

export function PanelGroup({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface PanelButtonProps {
  name: string;
  isPressed?: boolean;
  onClick(): void;
}

export function PanelButton({
  name,
  isPressed,
  onClick,
}: PanelButtonProps): ReactElement {
  return (
    <button aria-pressed={isPressed} onClick={onClick}>
      {toLabel(name)}
    </button>
  );
}

interface PanelChoiceProps<Value> {
  options: readonly Value[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

export function PanelChoice<Value extends string>({
  options,
  value,
  onChange,
}: PanelChoiceProps<Value>): ReactElement {
  return (
    <div>
      {options.map(option => (
        <PanelButton
          key={option}
          name={option}
          isPressed={option === value}
          onClick={() => onChange(option)}
        />
      ))}
    </div>
  );
}
