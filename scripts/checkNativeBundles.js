// Prints the size of each exported Hermes bundle, and fails if one is too large or has dev code.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { gzipSync } = require('node:zlib');

const MAX_GZIPPED_BYTES = 9e6;

function formatMegabytes(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.resolve(__dirname, '../dist/native/_expo/static/js', platform);
  const bundleName = fs.readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  const bundlePath = path.join(bundleDirectory, bundleName);
  const bundle = fs.readFileSync(bundlePath);
  const gzippedByteCount = gzipSync(bundle).length;
  console.log(
    `${platform}: ${formatMegabytes(bundle.length)}, ${formatMegabytes(gzippedByteCount)} gzipped`,
  );

  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  assert.ok(sources.includes('/src/app/App.jsx'), `${platform} source map lacks /src/app/App.jsx`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  assert.deepEqual(devSources, [], `${platform} bundle contains dev sources: ${devSources}`);
  assert.ok(
    gzippedByteCount <= MAX_GZIPPED_BYTES,
    `${platform} bundle exceeds ${formatMegabytes(MAX_GZIPPED_BYTES)} gzipped`,
  );
}
