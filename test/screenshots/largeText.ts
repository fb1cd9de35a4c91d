/**
 * Imitates the phone's 200% text size, which react-native-web lacks. As on the
 * phone, display sizes grow by 40%, and icons, initials and tab labels not at all.
 */
export function setLargeText(page, isEnabled) {
  return page.evaluate(shouldEnlarge => {
    for (const element of document.querySelectorAll('[data-original-style]')) {
      Object.assign(element.style, JSON.parse(element.dataset.originalStyle));
      delete element.dataset.originalStyle;
    }
    const elements = shouldEnlarge
      ? document.querySelectorAll('div[dir="auto"], h1, input, textarea')
      : [];
    for (const element of elements) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      const isInitials =
        element.parentElement.ariaHidden === 'true' && element.style.fontSize;
      if (
        fontFamily.includes('Ionicons') ||
        isInitials ||
        element.closest('a[role="tab"]')
      ) {
        continue;
      }
      const scale = parseFloat(fontSize) >= 24 ? 1.4 : 2;
      element.dataset.originalStyle = JSON.stringify({
        fontSize: element.style.fontSize,
        lineHeight: element.style.lineHeight,
      });
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, isEnabled);
}
