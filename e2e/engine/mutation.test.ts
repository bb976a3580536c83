import { testMutations } from '../support/mutation';

testMutations({ runs: 10, seed: 1 });
