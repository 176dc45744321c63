// pdfkit shapes every string that it draws, and the largest report has 600,000 cells. This shapes
// each character once, and writes the text operators itself. It gives up kerning and needs pdfkit's
// own font object, which is not public: this is the only file that touches it.

/** Measures and draws single lines in one of `doc`'s fonts. Digits all have one width. */
export function typeface(doc, name, size) {
  const font = doc.font(name)._font;
  const glyphs = new Map();

  function glyphOf(character) {
    if (!glyphs.has(character)) {
      const [codes, positions] = font.encode(character, /\d/.test(character) ? ['tnum'] : []);
      const width = positions.reduce((sum, { advanceWidth }) => sum + advanceWidth, 0);
      glyphs.set(character, { code: codes.join(''), width: (width * size) / 1000 });
    }
    return glyphs.get(character);
  }

  function widthOf(text) {
    let width = 0;
    for (const character of text) width += glyphOf(character).width;
    return width;
  }

  /** Breaks after a space or a hyphen where there is one, and otherwise anywhere. */
  function wrap(text, width) {
    if (widthOf(text) <= width) return [text];
    const pieces = text
      .split(/(?<=[ -])/)
      .flatMap((word) => (widthOf(word) > width ? [...word] : word));
    const lines = [''];
    for (const piece of pieces) {
      if (widthOf((lines.at(-1) + piece).trimEnd()) > width) lines.push('');
      lines[lines.length - 1] += piece;
    }
    return lines.map((line) => line.trim());
  }

  /** The operators that draw `text` from `x` on a baseline, for `doc.addContent` on this page. */
  function operators(text, x, baseline) {
    doc.page.fonts[font.id] ??= font.ref();
    let codes = '';
    for (const character of text) codes += glyphOf(character).code;
    // pdfkit's pages run downwards, so the text is turned the right way up.
    const place = `1 0 0 -1 ${Math.round(x * 100) / 100} ${Math.round(baseline)} Tm`;
    return `BT /${font.id} ${size} Tf ${place} <${codes}> Tj ET\n`;
  }

  return { widthOf, wrap, operators };
}
