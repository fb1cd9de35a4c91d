/** Corrects the two ways in which the browser renders the app unlike a phone. */
const PHONE_STYLES = `
  /* react-native-web ignores thumbColor while a switch is on. */
  div:has(+ input[role='switch']) {
    background-color: #ffffff !important;
  }

  /*
   * A covered screen keeps its layout on a phone. With display: none its rows
   * would measure zero, and FlashList would render every one of them.
   */
  #root div[style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }
`;

export function addPhoneStyles(): void {
  const element = document.createElement('style');
  element.textContent = PHONE_STYLES;
  document.head.append(element);
}
