import { MemoryDisk } from '@/data/testing/MemoryDisk';

import { formatLog, Log } from './Log';

const openLog = (disk = new MemoryDisk()) => new Log(disk.open('log'), () => 0);
const settle = () => new Promise(resolve => setTimeout(resolve));

test.each([
  'Authorization: Bearer s3cret',
  'GET /socket.io?token=s3cret&x=1',
  '{"password":"s3cret"}',
  'https://admin:s3cret@store.test',
])('secrets are hidden: %s', message => {
  const log = openLog();
  log.scoped('server').error(message);
  expect(formatLog(log.all())).toContain('[hidden]');
  expect(formatLog(log.all())).not.toContain('s3cret');
});

test('the newest 1,000 entries survive a restart', async () => {
  const disk = new MemoryDisk();
  const logger = openLog(disk).scoped('outbox');
  for (let count = 1; count <= 1200; count++) logger.info(`Entry ${count}`);
  await settle();

  const log = openLog(disk);
  await settle();
  expect(log.all()).toHaveLength(1000);
  expect(log.all()[0].message).toBe('Entry 1200');
});
