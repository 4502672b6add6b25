export const MAX_CODE_LENGTH = 500;

const isPrintable = (character: string) =>
  character >= ' ' &&
  character !== '\x7f' &&
  !/^[\uD800-\uDFFF]$/.test(character);

/** What a scanner may put first to name the kind of barcode, such as "]C1". */
const SYMBOLOGY_PREFIX = /^\][A-Za-z][0-9A-Za-z]/;

/** C6: a code without the prefixes, separators and suffixes that scanners add. */
export function cleanCode(raw: string) {
  const printable = /^[ -~]*$/.test(raw)
    ? raw.slice(0, MAX_CODE_LENGTH)
    : [...raw]
        .filter(isPrintable)
        .slice(0, MAX_CODE_LENGTH / 2)
        .join('');
  return printable.trim().replace(SYMBOLOGY_PREFIX, '').trim();
}

export const looksLikeTag = (code: string) => /^[A-Za-z0-9]{24}$/.test(code);
