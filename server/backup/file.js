// A backup is gzipped JSON lines: a header, then `{ table, rows }` again and again. A row is
// PostgreSQL's own text for it, which keeps every decimal exact and reads the same in both databases.
import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { pipeline as pipe } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

const KIND = 'conveyor-monitoring-backup';

/** Writes the header and the parts that follow it. Only its owner may read the file. */
export function writeBackup(file, header, parts) {
  async function* lines() {
    yield `${JSON.stringify({ kind: KIND, ...header })}\n`;
    for await (const part of parts) yield `${JSON.stringify(part)}\n`;
  }
  return pipe(lines, createGzip(), createWriteStream(file, { mode: 0o600, flush: true }));
}

const unzipped = (file) => pipeline(createReadStream(file), createGunzip(), () => {});

async function* entriesOf(file) {
  let rest = '';
  for await (const text of unzipped(file).setEncoding('utf8')) {
    const lines = text.split('\n');
    lines[0] = rest + lines[0];
    rest = lines.pop();
    for (const line of lines) yield JSON.parse(line);
  }
}

/** Gives `{ header, parts }`, once gzip's checksum has shown that the file is whole. */
export async function readBackup(file) {
  try {
    await pipe(unzipped(file), (bytes) => bytes.forEach(() => {}));
    const parts = entriesOf(file);
    const { value: header } = await parts.next();
    if (header?.kind === KIND) return { header, parts };
    await parts.return();
  } catch (error) {
    if (error.syscall) throw new Error(`${file} cannot be read (${error.code}).`);
  }
  throw new Error(`${file} is cut short or damaged, or is not a backup. Nothing was restored.`);
}
