import {createContext} from 'react';
import type {Services} from '../services/Services';

export const ServicesContext = createContext<Services | undefined>(undefined);
