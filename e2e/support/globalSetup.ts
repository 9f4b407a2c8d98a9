import { createDatabaseIfMissing, deleteStackData } from '@okolo/dev/scripts/databases';
import { findMissingPrerequisite } from '@okolo/dev/scripts/prerequisites';
import { loadDemoTown, migrateDatabase, runPythonModule } from '@okolo/dev/scripts/python';
import {
  createEnvironment,
  getDataDirectory,
  REPOSITORY_DIRECTORY,
} from '@okolo/dev/scripts/settings';
import getPort from 'get-port';
import path from 'node:path';

import { type Dataset, getDatabaseUrl, getPorts } from './runSettings';

const DATASETS: Dataset[] = ['demo', 'empty'];

async function allocatePorts(): Promise<void> {
  const names = ['api', 'preview', 'console', 'smtp', 'mailbox', 'weather'];
  const entries = await Promise.all(names.map(async name => [name, await getPort()]));
  process.env.E2E_PORTS = JSON.stringify(Object.fromEntries(entries));
}

async function createTemplate(dataset: Dataset): Promise<void> {
  const databaseUrl = getDatabaseUrl(dataset);
  const environment = createEnvironment(databaseUrl, getPorts());
  await createDatabaseIfMissing(databaseUrl);
  migrateDatabase(environment);
  if (dataset === 'demo') {
    loadDemoTown(environment);
  } else {
    runPythonModule(['okolo_dev.accounts'], environment);
  }
}

async function serveProductionBuild(directory: string, port: number) {
  const vite = await import('vite');
  const config = {
    root: path.join(REPOSITORY_DIRECTORY, directory),
    logLevel: 'error' as const,
    build: { outDir: path.join(getDataDirectory(getDatabaseUrl('empty')), directory) },
    preview: { port, strictPort: true },
  };
  await vite.build(config);
  return vite.preview(config);
}

async function deleteTemplates(): Promise<void> {
  await Promise.all(DATASETS.map(dataset => deleteStackData(getDatabaseUrl(dataset))));
}

export default async function setUpRun(): Promise<() => Promise<void>> {
  const missingPrerequisite = await findMissingPrerequisite();
  if (missingPrerequisite) {
    throw new Error(missingPrerequisite);
  }
  await allocatePorts();
  const ports = getPorts();
  process.env.VITE_API_URL = `http://localhost:${ports.api}`;

  try {
    for (const dataset of DATASETS) {
      await createTemplate(dataset);
    }
    const servers = [
      await serveProductionBuild('dev/preview', ports.preview),
      await serveProductionBuild('console', ports.console),
    ];
    return async () => {
      await Promise.all(servers.map(server => server.close()));
      await deleteTemplates();
    };
  } catch (error) {
    await deleteTemplates();
    throw error;
  }
}
