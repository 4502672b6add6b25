export { FileError } from './errors';
export { TEMPLATES } from './layouts';
export * from './sales';
export { isWorkbook } from './sheets';
export * from './stock';
