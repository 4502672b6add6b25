export { pickFile, saveFile } from './files';
export type { FileToSave, PickedFile } from './types';
