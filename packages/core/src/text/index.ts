export * from './digits';
export * from './dotted';
export * from './file-name';
export * from './html';
export * from './labels';
export * from './phone';
export * from './search-key';
export * from './whatsapp';
