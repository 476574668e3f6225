import fc from 'fast-check';
import { sql } from '../helpers/backend.js';

fc.configureGlobal({ seed: 2027 });
jest.setTimeout(120_000);
afterAll(() => sql.end());
