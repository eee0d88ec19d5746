/*
 * On the web, react-native-screens hides an inactive screen with `display: none`. FlashList then
 * measures a size of zero and loses its scroll offset. This keeps the layout, as a phone does.
 */
[style*="display: none"]:has(> [aria-hidden="true"]) {
  display: flex !important;
  visibility: hidden;

  * {
    visibility: hidden !important;
  }
}
