import { findElementBySymbol } from './catalog';

/** Returns the electron count of each shell, innermost first: "[He] 2s¹" gives [2, 1]. */
export function countShellElectrons(electronConfig) {
  const coreSymbol = electronConfig.match(/^\[(\w+)\]/)?.[1];
  const electronCounts = coreSymbol
    ? countShellElectrons(findElementBySymbol(coreSymbol).electronConfig)
    : [];
  // NFKD converts superscript digits to ASCII digits.
  const subshells = electronConfig.normalize('NFKD').matchAll(/(\d)[spdf](\d+)/g);
  for (const [, shellNumber, electronCount] of subshells) {
    const shellIndex = Number(shellNumber) - 1;
    electronCounts[shellIndex] = (electronCounts[shellIndex] ?? 0) + Number(electronCount);
  }
  return electronCounts;
}
