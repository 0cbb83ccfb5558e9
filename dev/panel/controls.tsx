import type { ReactNode } from 'react';

interface PanelSectionProps {
  title: string;
  isOpen?: boolean;
  children: ReactNode;
}

export function PanelSection({ title, isOpen, children }: PanelSectionProps) {
  return (
    <details open={isOpen}>
      <summary>{title}</summary>
      <div className="section-body">{children}</div>
    </details>
  );
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Toggle({ label, value, onChange }: ControlProps<boolean>) {
  return (
    <label className="control">
      {label}
      <input
        type="checkbox"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function Choice<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & { options: readonly Value[] }) {
  return (
    <label className="control">
      {label}
      <select
        value={value}
        onChange={event => onChange(options[event.target.selectedIndex]!)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function TextEntry({ label, value, onChange }: ControlProps<string>) {
  return (
    <label className="control">
      {label}
      <input value={value} onChange={event => onChange(event.target.value)} />
    </label>
  );
}
