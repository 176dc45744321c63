const isContainer = (value) => typeof value === 'object' && value !== null;

/**
 * `next`, with each part that equals its twin in `previous` replaced by that twin, so that memoised
 * rows are not drawn again. List items are paired by `id` where they have one, else by position.
 */
export function shareUnchanged(previous, next) {
  if (previous === next || !isContainer(previous) || !isContainer(next)) return next;
  if (Array.isArray(previous) !== Array.isArray(next)) return next;
  const shared = Array.isArray(next) ? shareItems(previous, next) : shareFields(previous, next);
  const keys = Object.keys(shared);
  const same =
    keys.length === Object.keys(previous).length &&
    keys.every((key) => shared[key] === previous[key]);
  return same ? previous : shared;
}

function shareItems(previous, next) {
  const twins = new Map(previous.map((item, index) => [item?.id ?? index, item]));
  return next.map((item, index) => shareUnchanged(twins.get(item?.id ?? index), item));
}

function shareFields(previous, next) {
  const shared = {};
  for (const key of Object.keys(next)) shared[key] = shareUnchanged(previous[key], next[key]);
  return shared;
}
