import type {Notification} from '@running-q/contract';
import type {
  MessageHandler,
  PermissionStatus,
  PushGateway,
} from './PushGateway';

/** A gateway with no socket and no native module. Whoever holds it fires the events. */
export class LocalGateway implements PushGateway {
  permission: PermissionStatus = 'undetermined';
  /** What the runner will say when asked. */
  answer: PermissionStatus = 'granted';
  settingsOpened = 0;

  private readonly handlers = new Set<MessageHandler>();
  private cursor = 0;

  async register() {
    if (this.permission === 'undetermined') {
      this.permission = this.answer;
    }
    return this.permission === 'granted' ? 'local-push-token' : null;
  }

  async permissionStatus() {
    return this.permission;
  }

  async openSettings() {
    this.settingsOpened++;
  }

  onMessage(handler: MessageHandler) {
    this.handlers.add(handler);
    return () => {
      this.handlers.delete(handler);
    };
  }

  fire(event: Notification) {
    if (event.seq > this.cursor) {
      this.cursor = event.seq;
      this.handlers.forEach(handler => handler(event));
    }
  }
}
