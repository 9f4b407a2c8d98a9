import type { LucideIcon } from 'lucide-react';

import { resolveAssetUrl } from '../../lib/apiClient';
import styles from './Thumbnail.module.css';

interface ThumbnailProps {
  imageUrl?: string | null;
  /** Shown in `color` on a tint of it when there is no image. */
  icon: LucideIcon;
  color?: string;
}

export function Thumbnail({ imageUrl, icon: Icon, color }: ThumbnailProps) {
  if (imageUrl) {
    return (
      <img className={styles.thumbnail} src={resolveAssetUrl(imageUrl)} alt="" loading="lazy" />
    );
  }
  return (
    <span className={styles.thumbnail} style={{ color }}>
      <Icon size={22} />
    </span>
  );
}
