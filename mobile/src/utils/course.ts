import type { Localized } from '@okolo/common/localized';
import { z } from 'zod';

import { localizedSchema } from './localizedSchema';

/** A trail or a trip as it is walked. It is a copy, so an update cannot change a running walk. */
export const courseSchema = z.object({
  /** Equal for two courses of the same trail, or of the same sequence of junctions. */
  id: z.string(),
  name: localizedSchema,
  colour: z.string(),
  coordinates: z.array(z.tuple([z.number(), z.number()])).min(2),
  durationMin: z.number(),
  /** A trail announces its stops, and a trip its junctions. */
  placeIds: z.array(z.string()),
  junctions: z.array(
    z.object({ id: z.string(), name: localizedSchema, lat: z.number(), lon: z.number() }),
  ),
});

export type Course = z.infer<typeof courseSchema>;

/** Makes the user's own text the same in every language. */
export function toLocalized(text: string): Localized {
  return { pl: text, de: text, en: text, cs: text };
}

export function reverseCourse(course: Course): Course {
  return { ...course, coordinates: [...course.coordinates].reverse() };
}
