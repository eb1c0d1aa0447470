const path = require('node:path');
const productionConfig = require('../tailwind.config');

module.exports = {
  ...productionConfig,
  content: [...productionConfig.content, path.join(__dirname, '**/*.jsx')],
};
