/** Corrects the two ways in which the browser renders the app unlike a phone. */
const PHONE_STYLES = `
  /* react-native-web draws a small switch, and ignores thumbColor while it is on. */
  [data-testid='switch'],
  [data-testid='switch'] > div:first-child {
    width: 50px !important;
    height: 30px !important;
    border-radius: 15px !important;
  }
  [data-testid='switch'] > div + div {
    width: 26px !important;
    height: 26px !important;
    top: 2px;
    margin-left: 2px !important;
    background-color: #ffffff !important;
  }
  [aria-checked='true'] [data-testid='switch'] > div + div {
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
