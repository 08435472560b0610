import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { QueryResultRow } from 'pg';
import { queryDatabase } from '../../dev/commands/database';
import { getDatabaseUrl, MAIL_FROM, serverSettings } from '../../dev/commands/settings';
import { SERVER_BINARY } from './run';

const LISTENING_PATTERN = /msg=listening address=(\S+)\s/;

interface ServerOptions {
  readonly mediaDirectory: string;
  readonly smtpUrl: string;
  readonly flags?: readonly string[];
}

export interface TestServer {
  readonly url: string;
  readonly databaseUrl: string;
  /** Runs SQL on this server's database. */
  query<Row extends QueryResultRow>(statement: string, values?: unknown[]): Promise<Row[]>;
  getLog(): string;
  /** Ends the process and drops its database. */
  stop(): Promise<void>;
}

/** Starts server/dev on a free port and a new database. */
export async function startServer({
  mediaDirectory,
  smtpUrl,
  flags = [],
}: ServerOptions): Promise<TestServer> {
  const databaseName = `galbe_${randomBytes(6).toString('hex')}_e2e`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const child = spawn(SERVER_BINARY, ['-fake-classifier', ...flags], {
    stdio: ['ignore', 'ignore', 'pipe'],
    env: {
      ...process.env,
      ...serverSettings,
      DATABASE_URL: databaseUrl,
      HTTP_ADDRESS: '127.0.0.1:0',
      MEDIA_DIRECTORY: mediaDirectory,
      SMTP_URL: smtpUrl,
      MAIL_FROM,
    },
  });
  const closed = once(child, 'close');

  let log = '';
  const listening = new Promise<string>((resolve) => {
    child.stderr.setEncoding('utf8').on('data', (chunk: string) => {
      log += chunk;
      const address = LISTENING_PATTERN.exec(log)?.[1];
      if (address) {
        resolve(address);
      }
    });
  });

  async function stop(): Promise<void> {
    child.kill('SIGKILL');
    await closed;
    await queryDatabase(
      getDatabaseUrl('postgres'),
      `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`,
    );
  }

  const address = await Promise.race([listening, closed.then(() => undefined)]);
  if (!address) {
    await stop();
    throw new Error(`server exited with status ${child.exitCode} before listening:\n${log}`);
  }
  return {
    url: `http://${address}`,
    databaseUrl,
    query: (statement, values) => queryDatabase(databaseUrl, statement, values),
    getLog: () => log,
    stop,
  };
}
