const fs = require('node:fs');
const path = require('node:path');

/** The language codes, for code that runs in Node. The app finds them with require.context. */
module.exports = fs
  .readdirSync(path.resolve(__dirname, '../src/content/locales'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);
