import {once} from 'node:events';
import {STREAM_PATH} from '@running-q/contract';
import {WebSocket} from 'ws';

/** A phone's end of the stream, which keeps every frame that it gets. */
export class StreamClient {
  frames = [];

  static async open(url, options = {}) {
    const client = new StreamClient(
      new WebSocket(url.replace('http', 'ws') + STREAM_PATH, options),
    );
    await once(client.socket, 'open');
    return client;
  }

  /** Says hello as the runner, and waits to be greeted or turned away. */
  static async connect({url, token}, hello = {}, options = {}) {
    const client = await StreamClient.open(url, options);
    client.send({
      type: 'hello',
      session: token,
      pushToken: null,
      after: null,
      ...hello,
    });
    await client.until(() => client.frames.length > 0);
    return client;
  }

  constructor(socket) {
    this.socket = socket;
    this.closeCode = new Promise(resolve => socket.on('close', resolve));
    socket.on('message', data => this.frames.push(JSON.parse(data)));
  }

  get events() {
    return this.frames.flatMap(frame => frame.event ?? []);
  }

  send(frame) {
    this.socket.send(JSON.stringify(frame));
  }

  /** Waits for the condition to hold, or the socket to close. */
  async until(condition) {
    while (!condition() && this.socket.readyState !== WebSocket.CLOSED) {
      await Promise.race([once(this.socket, 'message'), this.closeCode]);
    }
  }

  /** Waits for `count` events, and then for a pong, which any event too many would come before. */
  async received(count = 0) {
    await this.until(() => this.events.length >= count);
    const earlier = this.frames.length;
    this.send({type: 'ping'});
    await this.until(() =>
      this.frames.slice(earlier).some(frame => frame.type === 'pong'),
    );
    return this.events;
  }
}
