import {ServicesContext} from '../../provider/ServicesContext';
import type {Services} from '../../services/Services';
import {useRequiredContext} from '../context/useRequiredContext';

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
