export function findCollectionEntry(collection, atomicNumber) {
  return collection.find((entry) => entry.atomicNumber === atomicNumber);
}

/**
 * Adds the element of each opened card once; `records` are in date order. Returns `collection`
 * itself when nothing is new.
 */
export function collectElements(collection, records) {
  const atomicNumbers = new Set(collection.map((entry) => entry.atomicNumber));
  const newEntries = [];
  for (const { cardOpened, atomicNumber, dayKey } of records) {
    if (cardOpened && !atomicNumbers.has(atomicNumber)) {
      atomicNumbers.add(atomicNumber);
      newEntries.push({ atomicNumber, firstOpenedDayKey: dayKey });
    }
  }
  return newEntries.length === 0 ? collection : [...collection, ...newEntries];
}
