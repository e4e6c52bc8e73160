import {createContext, type RefObject} from 'react';

/** Holds a function that closes the row that is swiped open, so that only one row is open at a time. */
export const OpenRowContext = createContext<RefObject<(() => void) | undefined> | undefined>(undefined);
