import type { Language } from '@okolo/common/localized';

import type { Services } from '../services';
import type { DatabaseService } from '../services/database';
import type { Planner } from '../utils/plannerItems';
import { type PlannerSources, reconcilePlanner } from '../utils/plannerReconciliation';
import { loadPlanner, updatePlanner } from './plannerStorage';
import { readInstallation, readRecords } from './queries';

async function readSources(database: DatabaseService): Promise<PlannerSources | null> {
  const events = await readRecords(database, 'events');
  const news = await readRecords(database, 'news');
  // Read last, so that tables emptied by "Delete offline data" are not mistaken for deleted events.
  const installation = await readInstallation(database);
  return installation && { events, news, timeZone: installation.town.timeZone };
}

/** Returns the planner updated from the installed content, or as stored if there is none. */
export async function loadReconciledPlanner(
  { storage, database }: Pick<Services, 'storage' | 'database'>,
  language: Language,
): Promise<Planner> {
  const storedPlanner = await loadPlanner(storage);
  const sources = storedPlanner.items.length > 0 ? await readSources(database) : null;
  if (!sources) {
    return storedPlanner;
  }
  const planner = reconcilePlanner(storedPlanner, sources, language);
  if (JSON.stringify(planner) === JSON.stringify(storedPlanner)) {
    return planner;
  }
  // The next load repeats a failed write, and the result is correct without it.
  return updatePlanner(storage, current => reconcilePlanner(current, sources, language)).catch(
    () => planner,
  );
}
