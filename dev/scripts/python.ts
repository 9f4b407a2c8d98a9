import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from './settings';

export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');

// server/poetry.toml puts the virtual environment here.
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export function runPythonModule(moduleArguments: string[], environment: NodeJS.ProcessEnv): void {
  execFileSync(PYTHON_PATH, ['-m', ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
}

export function migrateDatabase(environment: NodeJS.ProcessEnv): void {
  runPythonModule(['flask', '--app', 'okolo.app', 'db', 'upgrade'], environment);
}

export function loadDemoTown(environment: NodeJS.ProcessEnv): void {
  runPythonModule(['okolo_dev.demo'], environment);
}
