import { runCleanups } from '../cleanup';

afterAll(runCleanups);
