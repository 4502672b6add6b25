export { DataProvider } from './components/DataProvider';
export { WorkspaceGate } from './components/WorkspaceGate';
