import { createDatabaseIfMissing, deleteStackData } from '@okolo/dev/scripts/databases';
import { PYTHON_PATH, SERVER_DIRECTORY } from '@okolo/dev/scripts/python';
import { createEnvironment, getDatabaseName } from '@okolo/dev/scripts/settings';
import { expect } from '@playwright/test';
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync } from 'node:fs';

import { type Dataset, getDatabaseUrl, getPorts } from './runSettings';

type ProcessName = 'api' | 'worker' | 'mail' | 'weather';

function getModuleCommand(name: ProcessName): string {
  const ports = getPorts();
  return {
    api: `gunicorn --bind localhost:${ports.api} --workers 1 okolo.app:create_app()`,
    worker: 'celery --quiet -A okolo.worker worker --concurrency 1',
    mail: `okolo_dev.mail_sink --smtp-port ${ports.smtp} --http-port ${ports.mailbox}`,
    weather: `okolo_dev.fake_weather --port ${ports.weather}`,
  }[name];
}

/** One test's real server: gunicorn and a Celery worker on a private copy of a dataset. */
export class Stack {
  readonly apiUrl = `http://localhost:${getPorts().api}`;
  readonly previewUrl = `http://localhost:${getPorts().preview}/app.html`;
  readonly consoleUrl = `http://localhost:${getPorts().console}/console`;
  readonly mailboxUrl = `http://127.0.0.1:${getPorts().mailbox}`;
  readonly environment = createEnvironment(getDatabaseUrl('test'), getPorts());
  log = '';
  private readonly processes = new Map<ProcessName, ChildProcess>();

  async start(dataset: Dataset): Promise<void> {
    const templateUrl = getDatabaseUrl(dataset);
    await deleteStackData(getDatabaseUrl('test'));
    await createDatabaseIfMissing(getDatabaseUrl('test'), getDatabaseName(templateUrl));
    const templateStorage = createEnvironment(templateUrl, getPorts()).STORAGE_URL;
    if (existsSync(templateStorage)) {
      cpSync(templateStorage, this.environment.STORAGE_URL, { recursive: true });
    }
    this.startProcess('weather');
    this.startProcess('worker');
    this.startProcess('mail');
    await this.startApi();
  }

  startProcess(name: ProcessName): void {
    const child = spawn(PYTHON_PATH, ['-m', ...getModuleCommand(name).split(' ')], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...this.environment },
      detached: true,
    });
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => (this.log += `[${name}] ${chunk}`));
    }
    this.processes.set(name, child);
  }

  async stopProcess(name: ProcessName): Promise<void> {
    const child = this.processes.get(name);
    this.processes.delete(name);
    if (child?.pid && child.exitCode === null) {
      // The negative pid addresses the process group, which includes forked workers.
      process.kill(-child.pid, 'SIGKILL');
      await once(child, 'close');
    }
  }

  async startApi(): Promise<void> {
    this.startProcess('api');
    await expect(() => fetch(`${this.apiUrl}/health`)).toPass({
      intervals: [200],
      timeout: 60_000,
    });
  }

  /** The worker fetches the forecast when it starts. */
  async waitForWeather(): Promise<void> {
    await expect.poll(async () => (await fetch(`${this.apiUrl}/weather`)).status).toBe(200);
  }

  async stop(): Promise<void> {
    await Promise.all([...this.processes.keys()].map(name => this.stopProcess(name)));
    await deleteStackData(getDatabaseUrl('test'));
  }
}
