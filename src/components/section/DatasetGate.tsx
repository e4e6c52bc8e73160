import type {ReactNode} from 'react';
import {useOptionalDirectory} from '../../hooks/dataset/useDirectory';
import {useAppDispatch, useAppSelector} from '../../hooks/redux/reduxHooks';
import {refreshDataset} from '../../provider/redux/thunks/datasetThunks';
import {Button} from '../common/Button';
import {ScreenContainer} from '../layout/ScreenContainer';
import {ScreenHeader} from '../layout/ScreenHeader';
import {EmptyState} from './EmptyState';
import {LoadingRows} from './LoadingRows';

interface Props {
  /** The header to show while there is no dataset. */
  title?: string;
  onBack?: () => void;
  children: ReactNode;
}

/** Renders a screen once a dataset is stored, and the state of the first download until then. */
export function DatasetGate({title, onBack, children}: Props) {
  const dispatch = useAppDispatch();
  const {isRefreshing, hasRefreshFailed} = useAppSelector(state => state.dataset);
  const directory = useOptionalDirectory();

  if (directory) {
    return children;
  }

  return (
    <ScreenContainer>
      <ScreenHeader title={title} onBack={onBack} />
      {hasRefreshFailed ? (
        <EmptyState
          icon="cloud-off-outline"
          title="One download to start"
          message="Couldn't load locales. Retry when you’re connected; after that, Dalo works offline."
        >
          <Button label="Retry" icon="refresh" isBusy={isRefreshing} onPress={() => void dispatch(refreshDataset())} />
        </EmptyState>
      ) : (
        <LoadingRows title="Loading locales…" message="One download, then Dalo works offline." />
      )}
    </ScreenContainer>
  );
}
