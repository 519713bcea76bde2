export function fakeContactServices() {
  const contacts = {
    /** Whom the person will choose the next time they are asked: `{ name, phones }`. */
    nextPick: null,
    pick: async () => contacts.nextPick,
    calls: [],
    call: async (phone) => contacts.calls.push(phone),
  };
  return { contacts };
}
