/** Files live in memory, and whatever is shared or sent is recorded. */
export function fakeFileServices() {
  const files = {
    /** What the person will choose the next time they are asked: `{ name, bytes }`. */
    nextPick: null,
    async pick() {
      const file = files.nextPick;
      return file && { name: file.name, size: file.bytes.length, read: async () => file.bytes };
    },
    write: async (name, mimeType, content) => ({
      uri: `file:///cache/${name}`,
      name,
      mimeType,
      content,
    }),
  };

  const sharing = {
    sharedFiles: [],
    messages: [],
    shareFile: async (file) => void sharing.sharedFiles.push(file),
    sendMessage: async (message) => void sharing.messages.push(message),
  };
  return { files, sharing };
}
