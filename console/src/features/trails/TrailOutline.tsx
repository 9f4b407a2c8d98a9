import { toRadians } from '@okolo/common/geo';

import { Thumbnail } from '../../components/common/Thumbnail';
import { resolveCourse } from './course';
import { getBounds } from './geometry';
import styles from './TrailOutline.module.css';
import { trailType, type Trail } from './trailType';
import { useTrailNetwork } from './useTrailNetwork';

/** The trail's shape in its colour, as a list thumbnail. */
export function TrailOutline({ trail }: { trail: Trail }) {
  const network = useTrailNetwork().data;
  const positions = (network && resolveCourse(trail, network)?.coordinates) ?? [];
  const bounds = getBounds(positions);
  if (!bounds) {
    return <Thumbnail icon={trailType.icon} />;
  }

  const lonScale = Math.cos(toRadians(bounds.north));
  const projectPosition = (lat: number, lon: number) => [
    (lon - bounds.west) * lonScale * 1000,
    (bounds.north - lat) * 1000,
  ];
  return (
    <svg
      className={styles.outline}
      viewBox={`0 0 ${projectPosition(bounds.south, bounds.east).join(' ')}`}
      style={{ color: trail.colour }}
      aria-hidden
    >
      <polyline points={positions.map(([lat, lon]) => projectPosition(lat, lon)).join(' ')} />
    </svg>
  );
}
