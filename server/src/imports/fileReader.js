// Node cannot start a process on TypeScript. This file does it when running
// from source; the build puts the compiled reader in its place.
import { tsImport } from 'tsx/esm/api';

await tsImport('./readerProcess.ts', import.meta.url);
