// Preloaded into a server: adds a byte to DATA_DIR/syncs for each fsync, and
// fails them while DATA_DIR/fail-syncs exists.
const fs = process.getBuiltinModule('fs');

const { DATA_DIR } = process.env;
const { fsyncSync } = fs;
fs.fsyncSync = descriptor => {
  if (fs.existsSync(`${DATA_DIR}/fail-syncs`)) {
    throw Object.assign(new Error('no space left on device'), {
      code: 'ENOSPC',
    });
  }
  fsyncSync(descriptor);
  fs.appendFileSync(`${DATA_DIR}/syncs`, '.');
};
process.getBuiltinModule('module').syncBuiltinESMExports();
