import { z } from 'zod';

// zod otherwise compiles parsers with `new Function`, which the Content Security Policy forbids.
z.config({ jitless: true });
