import type { LucideIcon } from 'lucide-react';

import styles from './OptionList.module.css';

export interface Option {
  id: string;
  icon: LucideIcon;
  title: string;
  caption: string;
}

interface OptionListProps {
  label: string;
  options: Option[];
  onSelect: (id: string) => void;
  /** Receives the option under the pointer or the keyboard focus, and null when it leaves. */
  onHighlight?: (id: string | null) => void;
}

/** A list of buttons: the keyboard's counterpart of clicking features on a map. */
export function OptionList({ label, options, onSelect, onHighlight }: OptionListProps) {
  return (
    <ul className={styles.list} aria-label={label}>
      {options.map(({ id, icon: Icon, title, caption }) => (
        <li key={id}>
          <button
            type="button"
            className={styles.option}
            onClick={() => {
              onHighlight?.(null);
              onSelect(id);
            }}
            onMouseEnter={() => onHighlight?.(id)}
            onMouseLeave={() => onHighlight?.(null)}
            onFocus={() => onHighlight?.(id)}
            onBlur={() => onHighlight?.(null)}
          >
            <Icon size={18} />
            <span className={styles.title}>{title}</span> <span className="caption">{caption}</span>
          </button>
        </li>
      ))}
    </ul>
  );
}
