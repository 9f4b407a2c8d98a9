import { z } from 'zod';

import type { KeyValueStorage } from '../services/keyValueStorage';
import { type Course, courseSchema } from '../utils/course';
import { readStoredValue, writeStoredValue } from './storedValue';

// Two keys, because the course is large and is written once, and the offset changes constantly.
const COURSE_KEY = 'walk.course';
const OFFSET_KEY = 'walk.offsetM';

export interface StoredWalk {
  course: Course;
  offsetM: number | null;
}

export async function loadWalk(storage: KeyValueStorage): Promise<StoredWalk | null> {
  const course = await readStoredValue(storage, COURSE_KEY, courseSchema);
  return (
    course && {
      course,
      offsetM: await readStoredValue(storage, OFFSET_KEY, z.number().nonnegative()),
    }
  );
}

export function saveWalkOffset(storage: KeyValueStorage, offsetM: number | null): Promise<void> {
  return writeStoredValue(storage, OFFSET_KEY, offsetM);
}

export async function saveWalk(storage: KeyValueStorage, walk: StoredWalk): Promise<void> {
  await Promise.all([
    saveWalkOffset(storage, walk.offsetM),
    writeStoredValue(storage, COURSE_KEY, walk.course),
  ]);
}

export function deleteWalk(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(COURSE_KEY);
}
