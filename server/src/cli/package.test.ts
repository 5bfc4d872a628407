import repository from '../../../package.json';
import server from '../../package.json';

test('an install from the git URL gets what an install of the server package gets', () => {
  expect(repository).toMatchObject({
    version: server.version,
    engines: server.engines,
    bin: {'running-q': `server/${server.bin['running-q']}`},
    files: server.files.map(name => `server/${name}`),
    dependencies: server.dependencies,
  });
});
