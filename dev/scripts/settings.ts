import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql://localhost/okolo_dev';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost:6379/0';

export interface Ports {
  api: number;
  preview: number;
  console: number;
  smtp: number;
  mailbox: number;
  weather: number;
}

export function getDatabaseName(databaseUrl: string): string {
  return new URL(databaseUrl).pathname.slice(1);
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function getDataDirectory(databaseUrl: string): string {
  return path.join(REPOSITORY_DIRECTORY, '.data', getDatabaseName(databaseUrl));
}

/** Redis keys and stored files are scoped by the database name, so that stacks never share data. */
export function createEnvironment(databaseUrl: string, ports: Ports): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    REDIS_URL,
    REDIS_KEY_PREFIX: `${getDatabaseName(databaseUrl)}:`,
    SECRET_KEY: 'development-only-7f3c9a1e5b8d4c2f6a0e9b7d3c5f1a8e',
    STORAGE_URL: path.join(getDataDirectory(databaseUrl), 'assets'),
    PUBLIC_URL: `http://localhost:${ports.api}`,
    CONSOLE_URL: `http://localhost:${ports.console}/console`,
    CORS_ORIGINS: `http://localhost:${ports.console}`,
    MAIL_SERVER: '127.0.0.1',
    MAIL_PORT: String(ports.smtp),
    MAIL_USE_TLS: 'false',
    MAIL_DEFAULT_SENDER: 'okolo@example.org',
    WEATHER_API_URL: `http://127.0.0.1:${ports.weather}`,
    WEATHER_ATTRIBUTION: 'Simulated forecast',
    VITE_API_URL: `http://localhost:${ports.api}`,
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? `http://localhost:${ports.api}`,
    PYTHONPATH: path.join(REPOSITORY_DIRECTORY, 'dev'),
    PYTHONUNBUFFERED: '1',
  };
}
