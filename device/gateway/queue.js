// One scale's part of the spool.
import { createTrouble } from '../trouble.js';

export const sortable = (number) => String(number).padStart(12, '0');

export async function openQueue({ readings, commands, write, limit, progressEntry, log }) {
  const [lastKey = 0] = await readings.keys({ reverse: true, limit: 1 }).all();
  let count = Number(lastKey);
  const full = createTrouble(log);
  const removal = (key) => ({ type: 'del', sublevel: readings, key });

  return {
    /** Stores a reading with its stamp and the clock's progress, and gives its `[key, entry]`. */
    async add(reading, { stamp, progress }) {
      count += 1;
      const key = sortable(count);
      const value = { ...stamp, reading };
      const operations = [{ type: 'put', sublevel: readings, key, value }, progressEntry(progress)];
      // The oldest go first: the totalizer carries their tonnes into the next reading.
      const oldest = sortable(Math.max(0, count - limit));
      if (await readings.has(oldest)) {
        operations.push(removal(oldest));
        full.report('The spool is full. The oldest readings give way to new ones.');
      } else full.clear();
      await write(operations);
      return [key, value];
    },

    /** Up to `size` of `[key, entry]` between two keys, oldest first. */
    between: (afterKey, beforeKey, size) =>
      readings.iterator({ gt: afterKey, lt: beforeKey, limit: size }).all(),

    remove: (keys) => write(keys.map(removal)),

    journal: {
      has: (id) => commands.has(id),
      entries: () => commands.iterator().all(),
      set: (key, value) => write([{ type: 'put', sublevel: commands, key, value }]),
      delete: (key) => write([{ type: 'del', sublevel: commands, key }]),
    },
  };
}
