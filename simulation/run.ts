// Usage: npm run test:simulation -- [schedules] [first seed]
import { startTestServer } from '../server/test/testServer';
import { runSchedule } from './support/runSchedule';

const [schedules = 1000, firstSeed = 1] = process.argv.slice(2).map(Number);
const server = await startTestServer({ requestsPerMinute: 10_000_000 });
const totals = { 'schedules passed': 0, 'schedules failed': 0 };

for (let seed = firstSeed; seed < firstSeed + schedules; seed++) {
  try {
    for (const [name, count] of Object.entries(
      await runSchedule(server, seed),
    )) {
      totals[name] = (totals[name] ?? 0) + count;
    }
    totals['schedules passed']++;
  } catch (error) {
    console.error(`Seed ${seed} failed:`, error);
    totals['schedules failed']++;
    process.exitCode = 1;
  }
  if (seed % 50 === 0) console.error(`Reached seed ${seed}`);
}

await server.close();
console.table(totals);
