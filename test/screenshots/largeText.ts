/**
 * Imitates the phone's 200% text size, which react-native-web lacks. It reads
 * each text's scaling props from React, since they do not reach the DOM.
 */
export function setLargeText(page, isEnabled) {
  return page.evaluate(shouldEnlarge => {
    for (const element of document.querySelectorAll('[data-original-style]')) {
      Object.assign(element.style, JSON.parse(element.dataset.originalStyle));
      delete element.dataset.originalStyle;
    }
    const elements = shouldEnlarge
      ? document.querySelectorAll('[dir="auto"], input, textarea')
      : [];
    for (const element of elements) {
      let fiber =
        element[
          Object.keys(element).find(key => key.startsWith('__reactFiber'))
        ];
      let props = {};
      for (let depth = 0; fiber && depth < 5; depth += 1) {
        props = { ...fiber.memoizedProps, ...props };
        fiber = fiber.return;
      }
      const scale =
        props.allowFontScaling === false
          ? 1
          : (props.maxFontSizeMultiplier ?? 2);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.originalStyle = JSON.stringify({
        fontSize: element.style.fontSize,
        lineHeight: element.style.lineHeight,
      });
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, isEnabled);
}
