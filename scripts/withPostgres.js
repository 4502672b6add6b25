// Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL.
import { startPostgres } from './postgres.js';
import { run } from './run.js';

// Outlive Ctrl-C, which ends the command, so that the cluster is removed.
process.on('SIGINT', () => {});

const { url } = await startPostgres();
run(process.argv.slice(2).join(' '), { TEST_DATABASE_URL: url });
