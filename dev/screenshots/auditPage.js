/**
 * Lists the small touch targets, low-contrast texts and split words on the screen.
 * It runs in the page, so it can refer to nothing outside its body.
 */
export function auditPage() {
  const MIN_TARGET_SIZE = 44;
  const MIN_CONTRAST_RATIO = 4.5;
  // A longer word may be wider than any column.
  const WORD_PATTERN = /(?<![\p{L}\d])[\p{L}\d]{2,18}(?![\p{L}\d])/gu;
  const CONTROL_SELECTOR =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';

  function isUncovered(element) {
    const { x, y, width, height } = element.getBoundingClientRect();

    return element.contains(
      document.elementFromPoint(x + width / 2, y + height / 2),
    );
  }

  function parseColor(cssColor) {
    const [red, green, blue, alpha = 1] = cssColor.match(/[\d.]+/g).map(Number);

    return { channels: [red, green, blue], alpha };
  }

  // WCAG 2 relative luminance.
  function calculateLuminance({ channels }) {
    const [red, green, blue] = channels
      .map(channel => channel / 255)
      .map(value =>
        value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
      );

    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function findBackground(element) {
    if (!element) {
      return parseColor('rgb(255, 255, 255)');
    }
    const color = parseColor(window.getComputedStyle(element).backgroundColor);

    return color.alpha > 0 ? color : findBackground(element.parentElement);
  }

  function checkTargetSize(control) {
    const { offsetWidth, offsetHeight, ariaLabel, textContent } = control;

    return Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE
      ? [
          `Target "${ariaLabel ?? textContent}" is ${offsetWidth}x${offsetHeight}`,
        ]
      : [];
  }

  function checkContrast({ parentElement, data }) {
    const textColor = parseColor(window.getComputedStyle(parentElement).color);
    const luminances = [textColor, findBackground(parentElement)].map(
      calculateLuminance,
    );
    const ratio =
      (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    return ratio < MIN_CONTRAST_RATIO
      ? [`Text "${data}" has a contrast of ${ratio.toFixed(2)}`]
      : [];
  }

  function checkWordBreaks(textNode) {
    // Lines past numberOfLines are laid out below the element, but not drawn.
    const { bottom } = textNode.parentElement.getBoundingClientRect();

    return [...textNode.data.matchAll(WORD_PATTERN)].flatMap(
      ({ 0: word, index }) => {
        const range = document.createRange();
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        const lineTops = new Set(
          [...range.getClientRects()]
            .filter(({ top, height }) => top + height / 2 < bottom)
            .map(rectangle => rectangle.top),
        );

        return lineTops.size > 1
          ? [`Word "${word}" is split between lines`]
          : [];
      },
    );
  }

  const controls = [...document.querySelectorAll(CONTROL_SELECTOR)].filter(
    isUncovered,
  );
  const textNodes = [...document.body.querySelectorAll('*')]
    .flatMap(element => [...element.childNodes])
    .filter(
      node =>
        node.nodeName === '#text' &&
        /[\p{L}\d]/u.test(node.data) &&
        isUncovered(node.parentElement),
    );

  return [
    ...controls.flatMap(checkTargetSize),
    ...textNodes.flatMap(checkContrast),
    ...textNodes.flatMap(checkWordBreaks),
  ];
}
