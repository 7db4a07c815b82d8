import { configure } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { disposeTestContexts } from './testContext.js';

fc.configureGlobal({ seed: 20270111, numRuns: 100 });
configure({ asyncUtilTimeout: 20_000 });

afterAll(disposeTestContexts);
