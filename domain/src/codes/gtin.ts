export function hasCheckDigit(digits: string) {
  const weighted = [...digits]
    .reverse()
    .reduce(
      (sum, digit, place) => sum + Number(digit) * (place % 2 ? 3 : 1),
      0,
    );
  return weighted % 10 === 0;
}

/** UPC-E, printed on small items, is a UPC-A with a run of zeros left out. */
function expandUpcE(code: string) {
  const last = code.charAt(6);
  const body =
    last <= '2'
      ? `${code.slice(1, 3)}${last}0000${code.slice(3, 6)}`
      : last === '3'
        ? `${code.slice(1, 4)}00000${code.slice(4, 6)}`
        : last === '4'
          ? `${code.slice(1, 5)}00000${code.charAt(5)}`
          : `${code.slice(1, 6)}0000${last}`;
  return code.charAt(0) + body + code.charAt(7);
}

const GS1_ELEMENT = /^(?:\(01\)|01)(\d{14})/;
const GS1_LINK = /^https?:\/\/.+?\/01\/(\d{12,14})(?:[/?]|$)/i;

function digitsOfGtin(code: string) {
  if (/^\d{12,14}$/.test(code)) return code;
  // These forms could as well be other numbers, so their check digit must hold.
  return [
    /^[01]\d{7}$/.test(code) ? expandUpcE(code) : undefined,
    // EAN-8, or a UPC-A whose leading zero a spreadsheet dropped.
    /^(\d{8}|\d{11})$/.exec(code)?.[1],
    GS1_ELEMENT.exec(code)?.[1],
    GS1_LINK.exec(code)?.[1],
  ].find(digits => digits && hasCheckDigit(digits));
}

/** C6: the 14 digits shared by the UPC, EAN and GS1 forms of one product number. */
export const gtinOf = (code: string) => digitsOfGtin(code)?.padStart(14, '0');

/** Ways that a product's SKU or barcode may be stored and still match this code. */
export function spellingsOfProductCode(code: string) {
  const gtin = gtinOf(code);
  if (!gtin) return [code.toUpperCase()];
  const upcA = gtin.slice(2);
  const asUpcE = [
    upcA.slice(0, 3) + upcA.slice(8, 11) + upcA.charAt(3),
    `${upcA.slice(0, 4)}${upcA.slice(9, 11)}3`,
    `${upcA.slice(0, 5)}${upcA.charAt(10)}4`,
    upcA.slice(0, 6) + upcA.charAt(10),
  ].map(digits => digits + upcA.charAt(11));
  const unpadded = [8, 11, 12, 13, 14].map(length => gtin.slice(-length));
  return [
    code.toUpperCase(),
    ...unpadded,
    ...asUpcE,
    `01${gtin}`,
    `(01)${gtin}`,
  ].filter(spelling => gtinOf(spelling) === gtin);
}
