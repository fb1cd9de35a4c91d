interface ScreenNavigation {
  isFocused(): boolean;
  goBack(): void;
}

/**
 * Goes back after an asynchronous action, unless the user has already left:
 * `goBack` on a removed screen would close whichever screen is on top.
 */
export function closeScreen(navigation: ScreenNavigation): void {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}
