// Every property test draws the same cases on every run.
import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 1903 });
