import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useContentStore, useTown } from '../context/ContentContext';
import { useServices } from '../context/ServicesContext';
import { useAppNavigation } from '../navigation/routes';
import { readRecord } from '../offline/queries';
import { classifyQrContent, parsePlaquePlaceId, type QrContent } from '../utils/qrContent';

/** The previous code is usually still in view when scanning resumes, and would reopen at once. */
const REPEAT_DELAY_MS = 2000;

export type ScanResult = Exclude<QrContent, { kind: 'webAddress' }>;

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Turns the camera's stream of frames into one action per scan. */
export function useQrScan() {
  const { device } = useServices();
  const { database } = useContentStore();
  const town = useTown();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const [result, setResult] = useState<ScanResult | null>(null);
  // A ref, because several frames can arrive before the next render stops the camera.
  const scan = useRef({ isLocked: false, previousText: '', resumedAtMs: 0 });
  const isScanning = isFocused && isInForeground && result === null;

  useEffect(() => {
    if (isScanning) {
      scan.current = { ...scan.current, isLocked: false, resumedAtMs: Date.now() };
    }
  }, [isScanning]);

  /** A plaque of an installed place opens in the app, which needs no connection. */
  async function openWebAddress(url: string) {
    const placeId = town && parsePlaquePlaceId(url, town.publicUrl);
    const place = placeId ? await readRecord(database, 'places', placeId).catch(() => null) : null;
    if (place) {
      navigation.navigate('PlaceDetail', { placeId: place.id });
    } else {
      navigation.navigate('Browser', { url });
    }
  }

  function handleScan(text: string) {
    const { isLocked, previousText, resumedAtMs } = scan.current;
    const isRepeat = text === previousText && Date.now() - resumedAtMs < REPEAT_DELAY_MS;
    if (isLocked || isRepeat || text.trim() === '') {
      return;
    }
    scan.current = { isLocked: true, previousText: text, resumedAtMs };
    device.vibrate();

    const content = classifyQrContent(text);
    if (content.kind === 'webAddress') {
      void openWebAddress(content.url);
    } else {
      setResult(content);
    }
  }

  return { isScanning, result, handleScan, dismissResult: () => setResult(null) };
}
