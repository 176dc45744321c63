// Loaded into every thread of a server under test. Syncs of the write-ahead log are counted in the
// file DISK/syncs, and the database's writes fail as on a full disk while DISK/full exists.
const fs = require('node:fs');
const { syncBuiltinESMExports } = require('node:module');
const { join } = require('node:path');

const { fsyncSync, openSync, writeSync } = fs;
const syncs = openSync(join(process.env.DISK, 'syncs'), 'a');
const paths = new Map();

fs.openSync = (path, ...rest) => {
  const descriptor = openSync(path, ...rest);
  paths.set(descriptor, String(path));
  return descriptor;
};

fs.fsyncSync = (descriptor) => {
  fsyncSync(descriptor);
  if (paths.get(descriptor)?.includes('pg_wal')) writeSync(syncs, '.');
};

fs.writeSync = (descriptor, ...rest) => {
  const isData = paths.get(descriptor)?.startsWith(process.env.DATA_DIR);
  if (isData && fs.existsSync(join(process.env.DISK, 'full'))) {
    throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
  }
  return writeSync(descriptor, ...rest);
};

syncBuiltinESMExports();
