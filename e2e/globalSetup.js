const { startPreviewServer } = require('../scripts/lib/servers');

/** Workers read PREVIEW_URL when they load the configuration. Returns the teardown. */
module.exports = async function startServer() {
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  return server.stop;
};
