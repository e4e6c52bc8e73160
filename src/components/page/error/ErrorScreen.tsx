import {useEffect} from 'react';
import {useAppDispatch} from '../../../hooks/redux/reduxHooks';
import {trackEvent} from '../../../provider/redux/thunks/trackEvent';
import {Button} from '../../common/Button';
import {ScreenContainer} from '../../layout/ScreenContainer';
import {EmptyState} from '../../section/EmptyState';

interface Props {
  onRetry: () => void;
}

export function ErrorScreen({onRetry}: Props) {
  const dispatch = useAppDispatch();

  useEffect(() => dispatch(trackEvent('render_failed')), [dispatch]);

  return (
    <ScreenContainer>
      <EmptyState
        icon="alert-outline"
        title="Something went wrong"
        message="Dalo couldn’t show this screen, but everything you saved is safe."
      >
        <Button label="Try again" icon="refresh" onPress={onRetry} />
      </EmptyState>
    </ScreenContainer>
  );
}
