import { extractText } from 'unpdf';

/** The text of each page of a PDF, as a reader's program would find it. */
export const pagesOf = async (bytes) => (await extractText(new Uint8Array(bytes))).text;
