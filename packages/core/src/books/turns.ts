export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs pieces of work one after another. A failure goes to its own caller and stops no other. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work, work);
    last = result;
    return result;
  };
}
