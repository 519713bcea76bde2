import { useEffect } from 'react';
import { create } from 'zustand';

const useBars = create<{ bars: { height: number }[] }>(() => ({ bars: [] }));

/** While mounted, keeps toasts off this much of the bottom of the screen. */
export function useBottomBar(height: number): void {
  useEffect(() => {
    const bar = { height };
    useBars.setState(({ bars }) => ({ bars: [...bars, bar] }));
    return () => useBars.setState(({ bars }) => ({ bars: bars.filter((other) => other !== bar) }));
  }, [height]);
}

export function useTallestBottomBar(): number {
  return useBars(({ bars }) => Math.max(0, ...bars.map((bar) => bar.height)));
}
