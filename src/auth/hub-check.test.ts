import { createFakeHub } from '../../test/fake-hub';
import { createMemoryNetwork } from '../../test/fake-hub/memory-transport';
import { checkHub } from './hub-check';

let hub;
let network;

beforeEach(() => {
  hub = createFakeHub();
  network = createMemoryNetwork(hub);
});

afterEach(() => jest.useRealTimers());

test('returns the health of a working hub', async () => {
  expect(await checkHub(network, hub.url)).toEqual({ health: hub.health });
});

test('reports the address when nothing answers', async () => {
  hub.isReachable = false;
  expect(await checkHub(network, hub.url)).toEqual({ problem: 'address' });
});

test('reports the address when the request times out', async () => {
  jest.useFakeTimers();
  network.fetch = request =>
    new Promise((_resolve, reject) =>
      request.signal.addEventListener('abort', reject),
    );
  const result = checkHub(network, hub.url);
  await jest.runAllTimersAsync();
  expect(await result).toEqual({ problem: 'address' });
});

test('reports the certificate when the platform names it', async () => {
  hub.isReachable = false;
  network.hasCertificateError = async () => true;
  expect(await checkHub(network, hub.url)).toEqual({ problem: 'certificate' });
});

test.each([
  ['a web page', 'incompatible', () => new Response('<html></html>')],
  [
    'JSON without a version',
    'incompatible',
    () => Response.json({ status: 'ok' }),
  ],
  [
    "another product's version",
    'incompatible',
    () => Response.json({ version: '9' }),
  ],
  [
    "a proxy's error",
    'server',
    () => new Response('Bad Gateway', { status: 502 }),
  ],
])('reports %s as %s', async (_description, problem, createResponse) => {
  hub.addRoute('GET /health', createResponse, { isPublic: true });
  expect(await checkHub(network, hub.url)).toEqual({ problem });
});

test('reports the WebSocket when only the upgrade fails', async () => {
  const blockedHub = Object.assign(createFakeHub(), { isReachable: false });
  network.createSocket = createMemoryNetwork(blockedHub).createSocket;
  expect(await checkHub(network, hub.url)).toEqual({ problem: 'websocket' });
});
