import type { Bounds } from '@okolo/common/geo';
import clsx from 'clsx';
import type { Map as MapLibreMap } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';

import { useColorScheme } from '../../hooks/useColorScheme';
import { useConsoleLanguage } from '../../hooks/useFormat';
import { useBaseMap, useTown } from '../../hooks/useTown';
import { createMap } from './createMap';
import { MapContext } from './mapContext';
import styles from './MapView.module.css';

interface MapViewProps {
  label?: string;
  /** The area shown at first. Defaults to the town. */
  initialBounds?: Bounds | null;
  height?: CSSProperties['height'];
  className?: string;
  /** Mounted once the style has loaded. They reach the MapLibre instance with `useMap`. */
  children?: ReactNode;
}

export function MapView(props: MapViewProps) {
  const colorScheme = useColorScheme();
  const baseMapQuery = useBaseMap();
  const townQuery = useTown();
  const isFetched = baseMapQuery.isFetched && townQuery.isFetched;
  return (
    <div
      className={clsx(styles.frame, props.className)}
      style={{ height: props.height ?? 280 }}
      aria-busy={!isFetched}
    >
      {isFetched && (
        // Replacing a style would drop the children's layers, so a new style gets a new map.
        <MapCanvas key={`${colorScheme} ${baseMapQuery.data?.tilePackUrl}`} {...props} />
      )}
    </div>
  );
}

function MapCanvas({ label, initialBounds, children }: MapViewProps) {
  const { t } = useTranslation();
  const colorScheme = useColorScheme();
  const language = useConsoleLanguage();
  const baseMap = useBaseMap().data;
  const townBounds = useTown().data?.bounds;
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [isIdle, setIsIdle] = useState(false);

  const mountMap = useEffectEvent((container: HTMLElement) => {
    try {
      return createMap(container, {
        label: label ?? t('map.label'),
        baseMap: baseMap ?? null,
        initialBounds: initialBounds ?? townBounds ?? baseMap?.bounds ?? null,
        colorScheme,
        language,
      });
    } catch (error) {
      // MapLibre throws without WebGL. The rest of the page stays usable.
      console.error(error);
      setIsUnavailable(true);
      return null;
    }
  });

  useEffect(() => {
    // Each map gets its own element, because its removal is deferred.
    const container = containerRef.current!.appendChild(document.createElement('div'));
    const map = mountMap(container);
    map?.once('style.load', () => setLoadedMap(map));
    map?.on('dataloading', () => setIsIdle(false));
    map?.on('movestart', () => setIsIdle(false));
    map?.on('idle', () => setIsIdle(true));
    return () => {
      container.remove();
      // React cleans up a parent before its children, which still need the map.
      queueMicrotask(() => map?.remove());
    };
  }, []);

  return (
    <>
      <div ref={containerRef} className={styles.canvas} aria-busy={!isIdle && !isUnavailable} />
      {isUnavailable && <p className={styles.notice}>{t('map.unavailable')}</p>}
      {!isUnavailable && baseMap === null && <p className={styles.notice}>{t('map.noBaseMap')}</p>}
      {loadedMap && <MapContext value={loadedMap}>{children}</MapContext>}
    </>
  );
}
