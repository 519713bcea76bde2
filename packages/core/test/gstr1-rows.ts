// The figures of one row of GSTR-1, in rupees and under the portal's names.

export function local(txval: number, rt: number, half: number) {
  return { txval, rt, camt: half, samt: half, csamt: 0 };
}

export function interState(txval: number, rt: number, iamt: number) {
  return { txval, rt, iamt, csamt: 0 };
}
