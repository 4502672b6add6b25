export { notificationGateway } from './gateway';
export type { NotificationGateway } from './NotificationGateway';
