import type { Coordinates } from '@okolo/common/geo';
import type { LucideIcon } from 'lucide-react';
import { Marker } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import { useMap } from './mapContext';
import styles from './MapPin.module.css';

interface MapPinProps {
  position: Coordinates;
  label: string;
  icon: LucideIcon;
  color: string;
  /** Makes the pin draggable. */
  onMove?: (position: Coordinates) => void;
}

export function MapPin({ position, label, icon: Icon, color, onMove }: MapPinProps) {
  const map = useMap();
  const [marker] = useState(() => new Marker({ element: document.createElement('div') }));
  const isDraggable = Boolean(onMove);

  const handleDragEnd = useEffectEvent(() => {
    const { lat, lng } = marker.getLngLat().wrap();
    onMove?.({ lat, lon: lng });
  });

  useEffect(() => {
    marker.setLngLat([position.lon, position.lat]);
  }, [marker, position.lat, position.lon]);

  useEffect(() => {
    marker.addTo(map).setDraggable(isDraggable);
    marker.getElement().setAttribute('role', 'img');
    marker.getElement().setAttribute('aria-label', label);
    const subscription = marker.on('dragend', () => handleDragEnd());
    return () => {
      subscription.unsubscribe();
      marker.remove();
    };
  }, [map, marker, label, isDraggable]);

  return createPortal(
    <span className={styles.pin} style={{ background: color }} data-draggable={isDraggable}>
      <Icon size={20} />
    </span>,
    marker.getElement(),
  );
}
