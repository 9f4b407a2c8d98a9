export function InlinePlayer(_props: { audioStopId: string }) {
  return null;
}
