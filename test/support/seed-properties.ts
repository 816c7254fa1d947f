import fc from 'fast-check';

fc.configureGlobal({ seed: 66111, numRuns: 200 });
