import { runInBackground } from './background';
import { haptics } from './haptics';
import { scanner } from './scanner';

import type { CounterServices } from './types';

export const counterServices: CounterServices = { scanner, haptics, runInBackground };
