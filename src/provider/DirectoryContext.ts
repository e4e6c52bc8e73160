import {createContext} from 'react';
import type {LocaleDirectory} from '../domain/dataset/LocaleDirectory';

/** The stored dataset, which is too large for Redux. Undefined until the first download succeeds. */
export const DirectoryContext = createContext<LocaleDirectory | undefined>(undefined);
