/* What a browser draws and a phone does not. */
input,
textarea {
  outline: none;
}
* {
  scrollbar-width: none;
}
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* Left to itself, Chromium on Linux can pick a font with only a few Tamil letters, and draw boxes. */
#root [dir='auto']:not([class*='fontFamily']) {
  font-family: Roboto, system-ui, 'Noto Sans Tamil', sans-serif;
}
