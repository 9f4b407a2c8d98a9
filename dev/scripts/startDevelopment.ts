import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { createDatabaseIfMissing } from './databases';
import { findMissingPrerequisite } from './prerequisites';
import { loadDemoTown, migrateDatabase, PYTHON_PATH, SERVER_DIRECTORY } from './python';
import { createEnvironment, DATABASE_URL, getDataDirectory, type Ports } from './settings';

const PORTS: Ports = {
  api: 8000,
  preview: 5173,
  console: 5174,
  smtp: 1025,
  mailbox: 8025,
  weather: 8026,
};

const ADDRESSES = `
  App preview     http://localhost:${PORTS.preview}
  Editor console  http://localhost:${PORTS.console}/console/  (logins: dev/test-logins.json)
  API             http://localhost:${PORTS.api}
  Mailbox         http://localhost:${PORTS.mailbox}
  Metro           http://localhost:8081

  Press Ctrl-C to stop.
`;

function listCommands(env: Record<string, string>): ConcurrentlyCommandInput[] {
  const schedulePath = path.join(getDataDirectory(DATABASE_URL), 'beat-schedule');
  const pythonModules = {
    api: `flask --app okolo.app run --reload --port ${PORTS.api}`,
    worker: 'celery --quiet -A okolo.worker worker --concurrency 2',
    beat: `celery --quiet -A okolo.worker beat --schedule "${schedulePath}" --loglevel warning`,
    mail: `okolo_dev.mail_sink --smtp-port ${PORTS.smtp} --http-port ${PORTS.mailbox}`,
    weather: `okolo_dev.fake_weather --port ${PORTS.weather}`,
  };
  const vite = 'vite --strictPort --logLevel warn';
  return [
    ...Object.entries(pythonModules).map(([name, moduleCommand]) => ({
      name,
      command: `"${PYTHON_PATH}" -m ${moduleCommand}`,
      cwd: SERVER_DIRECTORY,
      env,
    })),
    { name: 'metro', command: 'react-native start --no-interactive', cwd: 'mobile', env },
    { name: 'preview', command: `${vite} --port ${PORTS.preview} dev/preview`, env },
    { name: 'console', command: `${vite} --port ${PORTS.console} console`, env },
  ];
}

async function startDevelopment(): Promise<void> {
  const missingPrerequisite = await findMissingPrerequisite();
  if (missingPrerequisite) {
    console.error(missingPrerequisite);
    process.exit(1);
  }

  const environment = createEnvironment(DATABASE_URL, PORTS);
  mkdirSync(getDataDirectory(DATABASE_URL), { recursive: true });
  await createDatabaseIfMissing(DATABASE_URL);
  migrateDatabase(environment);
  loadDemoTown(environment);

  const { result } = concurrently(listCommands(environment), {
    killOthersOn: ['failure', 'success'],
    prefixColors: 'auto',
  });
  console.log(ADDRESSES);
  await result.catch(() => process.exit(1));
}

startDevelopment();
