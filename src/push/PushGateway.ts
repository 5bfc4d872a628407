import type {Notification} from '@running-q/contract';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type MessageHandler = (event: Notification) => void;

export interface PushGateway {
  /** Asks for permission if it has never been asked. Resolves with this install's token, or null if denied. */
  register(): Promise<string | null>;
  permissionStatus(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
  /** Hears each event once and in order, with or without permission. The function returned stops that. */
  onMessage(handler: MessageHandler): () => void;
}
