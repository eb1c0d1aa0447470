const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');
const serveFiles = require('serve-handler');

const HOST = '127.0.0.1';
const AD_SERVER_PORT = 8790;
const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

async function startServer(port, handleRequest) {
  const server = http.createServer(handleRequest).listen(port, HOST);
  await once(server, 'listening');
  return {
    url: `http://${HOST}:${server.address().port}`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}

/** Serves the output of `npm run export:preview` on a free port. */
function startPreviewServer() {
  return startServer(0, (request, response) =>
    serveFiles(request, response, { public: path.join(REPOSITORY_ROOT, 'dist/preview') }),
  );
}

/** Serves the sample ad of the `vast-ad` scenario and accepts its tracking requests. */
function startAdServer() {
  return startServer(AD_SERVER_PORT, (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (request.url.startsWith('/track/')) response.writeHead(204).end();
    else serveFiles(request, response, { public: path.join(REPOSITORY_ROOT, 'dev/ad') });
  });
}

module.exports = { startPreviewServer, startAdServer };
