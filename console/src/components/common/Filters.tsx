import { Search } from 'lucide-react';
import type { ComponentProps } from 'react';

import styles from './Filters.module.css';

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps) {
  return (
    <label className={styles.search}>
      <Search size={18} />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        value={value}
        onChange={event => onChange(event.target.value)}
      />
    </label>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <div role="group" aria-label={label} className={styles.chipGroup}>
      {options.map(option => (
        <button
          key={option.value}
          type="button"
          className={styles.chip}
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </button>
      ))}
    </div>
  );
}

interface CheckboxProps extends ComponentProps<'input'> {
  label: string;
  isLabelHidden?: boolean;
}

export function Checkbox({ label, isLabelHidden = false, ...inputProps }: CheckboxProps) {
  return (
    <label className={styles.checkbox}>
      <input type="checkbox" {...inputProps} />
      <span className={isLabelHidden ? 'visually-hidden' : undefined}>{label}</span>
    </label>
  );
}
