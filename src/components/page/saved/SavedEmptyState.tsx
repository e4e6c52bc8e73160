import type {ComponentProps} from 'react';
import {useFindNearby} from '../../../hooks/navigation/useFindNearby';
import {Button} from '../../common/Button';
import {EmptyState} from '../../section/EmptyState';

type Props = Omit<ComponentProps<typeof EmptyState>, 'children'>;

export function SavedEmptyState(props: Props) {
  const findNearby = useFindNearby();

  return (
    <EmptyState {...props}>
      <Button label="Find nearby" variant="outlined" onPress={findNearby} />
    </EmptyState>
  );
}
