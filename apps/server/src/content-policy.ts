/** In the desktop app no script but our own runs, and nothing is sent anywhere but here. */
export const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  // SQLite is compiled from WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // Mantine and the printed pages write style tags.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};
