// Node cannot start a thread on TypeScript. This file does it when running
// from source; the build puts the compiled engine in its place.
import { tsImport } from 'tsx/esm/api';

await tsImport('./engine.ts', import.meta.url);
