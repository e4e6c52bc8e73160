import {useState, useSyncExternalStore, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import {useServices} from '../hooks/services/useServices';
import {openDatasetStorage} from '../storage/dataset/datasetStorage';
import {DirectoryContext} from './DirectoryContext';
import {createAppStore} from './redux/createAppStore';

interface Props {
  children: ReactNode;
}

/** Reads stored state synchronously, so the first frame already has the user's theme and data. */
export function StoreProvider({children}: Props) {
  const services = useServices();
  const [datasetStorage] = useState(() => openDatasetStorage(services.storage));
  const [store] = useState(() => createAppStore(services, datasetStorage));
  // Every dataset replacement is followed by an action, so the store's subscription covers it.
  const directory = useSyncExternalStore(
    listener => store.subscribe(listener),
    () => datasetStorage.getDirectory(),
  );

  return (
    <Provider store={store}>
      <DirectoryContext value={directory}>{children}</DirectoryContext>
    </Provider>
  );
}
