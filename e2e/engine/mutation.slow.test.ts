import { testMutations } from '../support/mutation';

// Set KEEP_MUTANTS_IN to a folder to get the files that fail.
testMutations({ runs: 150, seed: 1000 });
