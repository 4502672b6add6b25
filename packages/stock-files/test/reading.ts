import { readStockFile } from '../src';
import { tagOf } from './exports';

export const [A, B] = [tagOf(1), tagOf(2)];

export const read = (text, options?) =>
  readStockFile(Buffer.from(text), options);

export const refusal = (bytes, options?) =>
  read(bytes, options).then(
    () => ({}),
    error => error,
  );

export const simple = (...lines) =>
  ['Tag,Product,Quantity,Unit,Room', ...lines].join('\n');
