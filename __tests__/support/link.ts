import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/** The network between the phone and the server: a loopback relay that can fail as real networks do. */
export const startLink = async serverUrl => {
  const pipes = new Set();

  const link = {
    url: '',
    /** The request line of everything that the phone has sent. */
    requests: [],
    /** Requests that match arrive, but their replies wait for `releaseReplies`. */
    holdsRepliesTo: null,
    releaseReplies() {
      link.holdsRepliesTo = null;
      pipes.forEach(pipe => pipe.release());
    },
    sockets: () => [...pipes].filter(pipe => pipe.isSocket),
    /** Both ends learn that their connections are gone. */
    cut: () => pipes.forEach(pipe => pipe.destroy()),
    /** The open sockets stay open at both ends, and carry nothing more. */
    silenceSockets: () =>
      link.sockets().forEach(pipe => (pipe.isSilent = true)),
    async stop() {
      link.cut();
      await once(relay.close(), 'close');
    },
  };

  const relay = createServer({noDelay: true}, phone => {
    const server = connect({
      host: '127.0.0.1',
      port: new URL(serverUrl).port,
      noDelay: true,
    });
    const pipe = {
      release: () => server.resume(),
      destroy() {
        pipes.delete(pipe);
        phone.destroy();
        server.destroy();
      },
    };
    pipes.add(pipe);

    phone.on('data', bytes => {
      const [, request] =
        /^([A-Z]+ \S+) HTTP/.exec(bytes.toString('latin1', 0, 500)) ?? [];
      if (request) {
        link.requests.push(request);
        pipe.isSocket = request === 'GET /push/stream';
        if (link.holdsRepliesTo?.test(request)) {
          server.pause();
        }
      }
      return pipe.isSilent || server.write(bytes);
    });
    server.on('data', bytes => pipe.isSilent || phone.write(bytes));
    phone.on('error', () => {}).on('close', pipe.destroy);
    server
      .on('error', () => {})
      .on('close', () => pipe.isSilent || phone.end());
  });

  await once(relay.listen(0, '127.0.0.1'), 'listening');
  link.url = `http://127.0.0.1:${relay.address().port}`;
  return link;
};
