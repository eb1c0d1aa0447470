const { startAdServer } = require('./lib/servers');

startAdServer().then(({ url }) => console.log(`Serving the sample ad at ${url}/vast.xml`));
