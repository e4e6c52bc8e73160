import type {Locale} from '../../src/domain/dataset/datasetSchema';

export function getLatestUpdatedAt(locales: readonly Locale[]): string {
  return locales.reduce((latest, {updatedAt}) => (updatedAt > latest ? updatedAt : latest), '');
}
