import { DATABASE_URL, type Ports, replaceDatabaseName } from '@okolo/dev/scripts/settings';

export type Dataset = 'demo' | 'empty';

/** The global setup passes these to the test processes through the environment. */
export function getPorts(): Ports {
  return JSON.parse(process.env.E2E_PORTS!);
}

/** Each run has its own databases: a template per dataset, and the current test's copy. */
export function getDatabaseUrl(role: Dataset | 'test'): string {
  return replaceDatabaseName(DATABASE_URL, `okolo_e2e_${getPorts().api}_${role}`);
}
