export function describeCell(t, { symbol, atomicNumber }, isCollected) {
  const labelKey = isCollected ? 'collection.cellCollected' : 'collection.cellNotCollected';
  return t(labelKey, { name: t(`elements:${symbol}.name`), atomicNumber });
}
