import { serve } from '@hono/node-server';
import { CONTROL_PATH } from './control-page';
import { createControlRouter } from './control-router';
import { FakeApi } from './fake-api';

const url = new URL(`http://${process.env.HTTP_ADDRESS ?? '127.0.0.1:8080'}`);
const api = new FakeApi();
const router = createControlRouter(api).route('/', api.router);

serve(
  {
    fetch: router.fetch,
    hostname: url.hostname,
    port: Number(url.port),
    overrideGlobalObjects: false,
  },
  ({ port }) => console.log(`Fake API control page: http://${url.hostname}:${port}${CONTROL_PATH}`),
);
