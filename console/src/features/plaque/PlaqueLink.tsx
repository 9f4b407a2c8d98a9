import type { ApiSchemas } from '@okolo/common/api';

export function PlaqueLink(_props: { place: ApiSchemas['Place'] }) {
  return null;
}
