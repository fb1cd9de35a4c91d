/** Corrects the two ways in which the browser renders the app unlike a phone. */
const PHONE_STYLES = `
  /* react-native-web draws a small switch, and ignores thumbColor while it is on. */
  div:has(> input[role='switch']),
  div:has(> input[role='switch']) > :first-child {
    width: 50px !important;
    height: 30px !important;
    border-radius: 15px !important;
  }
  div:has(+ input[role='switch']) {
    width: 26px !important;
    height: 26px !important;
    margin-left: 2px !important;
    background-color: #ffffff !important;
  }
  div:has(+ input[role='switch']:checked) {
    margin-left: -28px !important;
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
