import { createServer } from 'node:http';

import sirv from 'sirv';

import { E2E_APP_PORT } from './addresses';

createServer(sirv('dev/dist', { single: true, etag: true })).listen(E2E_APP_PORT, '127.0.0.1');
