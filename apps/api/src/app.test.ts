import { sampleServer } from './test/sample-server';

let server: Awaited<ReturnType<typeof sampleServer>>;
beforeAll(async () => {
  server = await sampleServer();
});

test('health names the release in service', async () => {
  const { status, body } = await server.send('/health');
  expect([status, JSON.parse(body.toString())]).toEqual([200, { ok: true, version: 1 }]);
});

test('any origin may read every kind of reply; none sets a cookie or is logged', async () => {
  const media = `/media/${(await server.manifest()).chapters[0].audioPath}`;
  const linesBefore = [...server.logged];
  for (const [path, headers, status] of [
    ['/health', {}, 200],
    ['/catalog/manifest', {}, 200],
    ['/catalog/manifest', { 'If-None-Match': '*' }, 304],
    [media, { Range: 'bytes=0-1' }, 206],
    [media, { 'If-None-Match': '*' }, 304],
    [media, { Range: 'bytes=-0' }, 416],
    ['/nowhere', {}, 404],
  ]) {
    const reply = await server.send(path, { ...headers, Origin: 'http://localhost:8081' });
    expect(reply.status).toBe(status);
    expect(reply.headers['access-control-allow-origin']).toBe('*');
    expect(reply.headers['access-control-expose-headers']).toContain(
      'ETag, Content-Range, Content-Length',
    );
    expect(reply.headers['set-cookie']).toBeUndefined();
  }
  expect(server.logged).toEqual(linesBefore);
});

test('a preflight allows the headers of resuming and revalidating', async () => {
  const asking = { Origin: 'http://localhost:8081', 'Access-Control-Request-Method': 'GET' };
  expect(await server.send('/media/any.m4a', asking, 'OPTIONS')).toMatchObject({
    status: 204,
    headers: {
      'access-control-allow-origin': '*',
      'access-control-allow-headers': 'Range,If-Range,If-None-Match',
    },
  });
});

test.each(['POST', 'PUT', 'DELETE'])('%s is refused', async (method) => {
  expect(await server.send('/catalog/manifest', {}, method)).toMatchObject({
    status: 405,
    headers: { allow: 'GET, HEAD, OPTIONS' },
  });
});
