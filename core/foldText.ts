/** Letters that Unicode does not split into a base and an accent. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  '’': "'",
};

const PRINTABLE_ASCII = /^[ -~]*$/;

/** Drops case and accents, so that "Muller" matches "Müller". */
export const foldText = (text: string): string =>
  // Most names are ASCII, and normalising a whole field of them is slow.
  PRINTABLE_ASCII.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(
          /[\u0300-\u036f]|[ßæœøłđðþı’]/g,
          letter => PLAIN[letter] ?? '',
        );

/** Drops case and leading zeros, so that "20" matches "020". */
export const foldBib = (bib: string): string =>
  bib.toLowerCase().replace(/^0+(?=.)/, '');
