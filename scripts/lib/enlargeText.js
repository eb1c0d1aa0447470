/** Runs in the page. Scales each text as it mounts, with the limits that apply on a phone. */
function observeAndScaleTexts() {
  const MAX_SCALE = 2;
  const FIXED_SPACE_SCALE = 1.2;
  const FIXED_SPACE_SELECTOR = '[data-testid="fixed-space-text"], input';
  const UNSCALED_SELECTOR =
    '[data-scaled], [data-testid^="table-cell"], [data-testid="unscaled-symbol"]';

  function scaleNewTexts() {
    for (const element of document.querySelectorAll(`[dir="auto"]:not(${UNSCALED_SELECTOR})`)) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = element.matches(FIXED_SPACE_SELECTOR) ? FIXED_SPACE_SCALE : MAX_SCALE;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      element.dataset.scaled = 'true';
    }
  }

  new MutationObserver(scaleNewTexts).observe(document, { subtree: true, childList: true });
}

/** Imitates a 200% system text size, which browsers lack, from the page's next load. */
function enlargeText(page) {
  return page.addInitScript(observeAndScaleTexts);
}

module.exports = { enlargeText };
