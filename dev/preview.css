/* Hides what a browser draws and a phone does not. Metro ignores this file for a phone. */
input,
textarea {
  outline: none;
}

/* A multiline field grows with its text on a phone. */
textarea {
  field-sizing: content;
}

* {
  scrollbar-width: none;
}

/* react-native-web draws a small switch with a teal thumb; the phones draw a larger, white one. */
div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;
}

div:has(> input[role='switch']) > div:first-child {
  height: 30px !important;
  border-radius: 15px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  width: 26px !important;
  height: 26px !important;
  margin: 2px !important;
  left: 0 !important;
  background: white !important;
  box-shadow: none !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  left: 20px !important;
}
