import Big from 'big.js';

const DECIMALS = 6;

/** The shortest decimal that is this float32: 2.3, where the raw value is 2.299999952316284. */
function readFloat32(bytes) {
  const exact = bytes.readFloatBE();
  const candidates = [6, 7, 8].map((digits) => Number(exact.toPrecision(digits)));
  return candidates.find((candidate) => Math.fround(candidate) === exact) ?? exact;
}

export const TYPES = {
  int16: { words: 1, read: (bytes) => bytes.readInt16BE() },
  uint16: { words: 1, read: (bytes) => bytes.readUInt16BE() },
  int32: { words: 2, read: (bytes) => bytes.readInt32BE() },
  uint32: { words: 2, read: (bytes) => bytes.readUInt32BE() },
  float32: { words: 2, read: readFloat32 },
  float64: { words: 4, read: (bytes) => bytes.readDoubleBE() },
};

export const MEASURES = ['flowTph', 'loadKgPerM', 'speedMps', 'totalizerT'];

/** A register's 16-bit words as a metric value. NaN and infinities are passed on. */
export function decode(words, { type, wordOrder, scale }) {
  const ordered = wordOrder === 'low-first' ? words.toReversed() : words;
  const bytes = Buffer.alloc(ordered.length * 2);
  ordered.forEach((word, index) => bytes.writeUInt16BE(word, index * 2));
  const raw = TYPES[type].read(bytes);
  return Number.isFinite(raw) ? Big(raw).times(scale).round(DECIMALS).toNumber() + 0 : raw;
}
