import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 1202, numRuns: 200 });
