/* global BUILD */
// The build puts BUILD, its version and its files, in front of this script.
// Caches belong to the whole origin, so the scope keeps copies in other subfolders apart.
const PREFIX = `${self.registration.scope} `;
const CACHE = PREFIX + BUILD.version;

// Some servers redirect index.html to the folder, and a redirected response may not answer a navigation.
const REQUESTS = BUILD.files.map((file) => new Request(file === 'index.html' ? './' : file, { cache: 'no-cache' }));

// There is no skipWaiting: an open page, which may be guarding tonight's alarm, keeps the files of its own version.
// A new version takes over once the app has been closed.
self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(CACHE).then((cache) => cache.addAll(REQUESTS)));
});

async function takeOver() {
  const old = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  await Promise.all(old.map((name) => caches.delete(name)));
  await self.clients.claim();
}

self.addEventListener('activate', (event) => event.waitUntil(takeOver()));

async function respond(request) {
  const url = request.url.replace(/\/index\.html(?=$|[?#])/, '/');
  const cached = await caches.match(url, { cacheName: CACHE, ignoreSearch: true, ignoreVary: true });
  return cached ?? fetch(request);
}

self.addEventListener('fetch', (event) => {
  if (event.request.method === 'GET') event.respondWith(respond(event.request));
});
