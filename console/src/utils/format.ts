const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1000 * BYTES_PER_KILOBYTE;

export function formatBytes(byteCount: number, locale: string): string {
  const kilobyteCount = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  if (kilobyteCount < 1000) {
    return `${kilobyteCount} kB`;
  }
  const megabyteCount = byteCount / BYTES_PER_MEGABYTE;
  return `${megabyteCount.toLocaleString(locale, { maximumFractionDigits: 1 })} MB`;
}

/** Formats `durationSec` as minutes and seconds: 185 becomes `3:05`. */
export function formatDuration(durationSec: number): string {
  const roundedSec = Math.round(durationSec);
  return `${Math.floor(roundedSec / 60)}:${String(roundedSec % 60).padStart(2, '0')}`;
}
