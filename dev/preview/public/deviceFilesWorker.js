// Serves the simulated phone's files from Cache Storage, with the byte ranges that PMTiles and
// audio elements request.
self.addEventListener('activate', event => event.waitUntil(self.clients.claim()));
self.addEventListener('message', event => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', event => {
  if (new URL(event.request.url).pathname.startsWith('/device-files/')) {
    event.respondWith(readFile(event.request));
  }
});

async function readFile(request) {
  const response = await caches.match(request.url);
  if (!response) {
    return new Response(null, { status: 404 });
  }
  const range = /bytes=(\d+)-(\d*)/.exec(request.headers.get('Range') ?? '');
  if (!range) {
    return response;
  }
  const file = await response.blob();
  const start = Number(range[1]);
  const part = file.slice(start, range[2] ? Number(range[2]) + 1 : undefined);
  const headers = {
    'Content-Length': part.size,
    'Content-Range': `bytes ${start}-${start + part.size - 1}/${file.size}`,
  };
  return new Response(part, { status: 206, headers });
}
