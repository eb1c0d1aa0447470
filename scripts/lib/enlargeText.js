/**
 * Imitates a 200% system text size, which browsers lack, by scaling font sizes and line heights.
 * Text that limits its scale on a phone is limited here in the same way.
 */
function enlargeText(page) {
  return page.evaluate(() => {
    const MAX_SCALE = 2;
    const FIXED_SPACE_SCALE = 1.2;
    const elements = document.querySelectorAll(
      '[dir="auto"]:not([data-testid^="table-cell"], [data-testid="unscaled-symbol"])',
    );
    const measurements = [...elements].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of measurements) {
      const scale = element.dataset.testid === 'fixed-space-text' ? FIXED_SPACE_SCALE : MAX_SCALE;
      element.style.fontSize = `${fontSize * scale}px`;
      element.style.lineHeight = `${lineHeight * scale}px`;
    }
  });
}

module.exports = { enlargeText };
