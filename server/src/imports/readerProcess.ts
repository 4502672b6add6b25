import { buffer } from 'node:stream/consumers';
import { deserialize } from 'node:v8';

import { runReadJob } from './readJob';

const outcome = await runReadJob(deserialize(await buffer(process.stdin)));
process.stdout.write(JSON.stringify(outcome));
