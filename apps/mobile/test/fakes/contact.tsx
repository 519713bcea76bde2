export function fakeContactServices() {
  const contacts = {
    /** Whom the person will choose the next time they are asked: `{ name, phones }`. */
    nextPick: null,
    pick: async () => contacts.nextPick,
  };
  return { contacts };
}
