import fc from 'fast-check';

fc.configureGlobal({ seed: 315, numRuns: 200 });
