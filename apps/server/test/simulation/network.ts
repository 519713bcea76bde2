import { Problem } from '@bahi/core/problems';

import type { Call, Send } from '@bahi/core/sync';

export const FAULTS = ['lostRequest', 'lostReply', 'repeated', 'lateRequest'] as const;

/** What becomes of one call. A function is something that happens while its reply is on the way. */
export type Fate = 'delivered' | (typeof FAULTS)[number] | (() => Promise<void>);

export function faultyNetwork() {
  const stragglers: (() => Promise<unknown>)[] = [];
  let fates: Fate[] = [];

  function over(send: Send): Send {
    return async <Body>(call: Call) => {
      const fate = fates.shift() ?? 'delivered';
      if (fate === 'lateRequest') stragglers.push(() => send(call));
      if (fate === 'lostReply' || fate === 'repeated') await Promise.allSettled([send(call)]);
      if (fate === 'lostRequest' || fate === 'lostReply' || fate === 'lateRequest') {
        throw new Problem('sync.unreachable');
      }

      const body = await send<Body>(call);
      if (typeof fate === 'function') await fate();
      return body;
    };
  }

  return {
    over,
    /** Sets the fates of the next calls. Any after those are delivered. */
    plan(next: Fate[]) {
      fates = [...next];
    },
    /** Requests that their devices gave up on reach the server after all. */
    async deliverStragglers() {
      for (const deliver of stragglers.splice(0)) await Promise.allSettled([deliver()]);
    },
  };
}
