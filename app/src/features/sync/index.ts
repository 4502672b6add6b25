export { OfflineBanner } from './components/OfflineBanner';
export { QueryState } from './components/QueryState';
export { RefusalText } from './components/RefusalText';
export { SyncEffects } from './components/SyncEffects';
export { SyncStatusButton } from './components/SyncStatusButton';
export { useSyncSummary } from './hooks/useSyncSummary';
export { useNotificationSetting } from './notifications/useNotifications';
