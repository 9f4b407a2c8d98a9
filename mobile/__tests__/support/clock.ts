const getRealNow = Date.now;

/** Moves `Date.now()` to `timestamp` until `resetClock`. Time keeps running and timers stay real. */
export function setClock(timestamp: string): void {
  const offsetMs = Date.parse(timestamp) - getRealNow();
  Date.now = () => getRealNow() + offsetMs;
}

export function resetClock(): void {
  Date.now = getRealNow;
}
