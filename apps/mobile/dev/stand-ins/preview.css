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
