const fold = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** A test for whether a text holds every typed word, in any order, case or accent. */
export function matcherFor(typed) {
  const words = fold(typed).split(/\s+/).filter(Boolean);
  return (text) => words.every((word) => fold(text).includes(word));
}
