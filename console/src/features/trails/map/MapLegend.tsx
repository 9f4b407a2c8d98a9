import styles from './MapLegend.module.css';

interface MapLegendProps {
  entries: { label: string; color: string; shape?: 'line' | 'point' }[];
}

export function MapLegend({ entries }: MapLegendProps) {
  return (
    <ul className={styles.legend}>
      {entries.map(({ label, color, shape = 'line' }) => (
        <li key={label} className="caption">
          <span className={styles[shape]} style={{ background: color }} />
          {label}
        </li>
      ))}
    </ul>
  );
}
