import {useContext} from 'react';
import type {LocaleDirectory} from '../../domain/dataset/LocaleDirectory';
import {DirectoryContext} from '../../provider/DirectoryContext';
import {useRequiredContext} from '../context/useRequiredContext';

/** For components inside DatasetGate. */
export function useDirectory(): LocaleDirectory {
  return useRequiredContext(DirectoryContext, 'DirectoryContext');
}

export function useOptionalDirectory(): LocaleDirectory | undefined {
  return useContext(DirectoryContext);
}
