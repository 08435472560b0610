import path from 'node:path';
import { checkGo, checkOnnxRuntime, checkPort, checkPostgres, type Check } from './prerequisites';
import { MAIL_FROM, ROOT_DIRECTORY, serverSettings } from './settings';

const HOST = '127.0.0.1';
const API_ADDRESS = process.env.HTTP_ADDRESS ?? `${HOST}:8080`;
const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8090';
const SMTP_PORT = process.env.SMTP_PORT ?? '1025';
const INBOX_PORT = process.env.INBOX_PORT ?? '1080';

/** A process of the development environment. */
export interface Service {
  readonly name: string;
  readonly command: string;
  readonly env?: Record<string, string>;
  readonly url: string;
  /** Answers with a 2xx status once the service is ready. */
  readonly readinessPath: string;
  checkPrerequisites(): Check[];
}

export const server: Service = {
  name: 'server',
  command: 'go -C server run ./dev -sample-cases',
  env: {
    ...serverSettings,
    HTTP_ADDRESS: API_ADDRESS,
    MEDIA_DIRECTORY: process.env.MEDIA_DIRECTORY ?? path.join(ROOT_DIRECTORY, '.dev/media'),
    SMTP_URL: `smtp://${HOST}:${SMTP_PORT}`,
    MAIL_FROM,
  },
  url: `http://${API_ADDRESS}`,
  readinessPath: '/readyz',
  checkPrerequisites: () => [
    checkGo(),
    checkOnnxRuntime(),
    checkPostgres(),
    checkPort(API_ADDRESS, 'HTTP_ADDRESS'),
  ],
};

export const fakeApi: Service = {
  name: 'fake API',
  command: 'tsx dev/fake-api/main.ts',
  env: { HTTP_ADDRESS: API_ADDRESS },
  url: `http://${API_ADDRESS}`,
  readinessPath: '/readyz',
  checkPrerequisites: () => [checkPort(API_ADDRESS, 'HTTP_ADDRESS')],
};

export const inbox: Service = {
  name: 'inbox',
  command: `maildev --silent --ip ${HOST} --smtp ${SMTP_PORT} --web ${INBOX_PORT}`,
  url: `http://${HOST}:${INBOX_PORT}`,
  readinessPath: '/healthz',
  checkPrerequisites: () => [
    checkPort(`${HOST}:${SMTP_PORT}`, 'SMTP_PORT'),
    checkPort(`${HOST}:${INBOX_PORT}`, 'INBOX_PORT'),
  ],
};

export const metro: Service = {
  name: 'Metro',
  command: `react-native start --no-interactive --host ${HOST} --port ${METRO_PORT}`,
  url: `http://${HOST}:${METRO_PORT}`,
  readinessPath: '/status',
  checkPrerequisites: () => [checkPort(`${HOST}:${METRO_PORT}`, 'RCT_METRO_PORT')],
};

export const preview: Service = {
  name: 'preview',
  command: 'webpack serve --config dev/preview/webpack.config.js --mode development',
  env: { HTTP_ADDRESS: API_ADDRESS, PREVIEW_PORT },
  url: `http://${HOST}:${PREVIEW_PORT}`,
  readinessPath: '/',
  checkPrerequisites: () => [checkPort(`${HOST}:${PREVIEW_PORT}`, 'PREVIEW_PORT')],
};
