import { z } from 'zod';

// Zod compiles schemas with `eval` where it can, and the content security policy forbids it.
z.config({ jitless: true });
