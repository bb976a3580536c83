import { sqliteStore } from './stores';
import { describeBackend } from './suite';

describeBackend(sqliteStore);
