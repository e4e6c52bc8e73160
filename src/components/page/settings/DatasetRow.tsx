import styled from 'styled-components/native';
import {formatCount} from '../../../domain/text/formatCount';
import {useOptionalDirectory} from '../../../hooks/dataset/useDirectory';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux/reduxHooks';
import type {RefreshResult} from '../../../provider/redux/slices/datasetSlice';
import {refreshDataset} from '../../../provider/redux/thunks/datasetThunks';
import {INSETS} from '../../../theme/metrics';
import {Button} from '../../common/Button';
import {Row} from '../../common/flexLayouts';
import {Icon} from '../../common/Icon';
import {showToast} from '../../layout/toasts';
import {RowBody} from '../../section/listRowParts';
import {RowText} from '../../section/RowText';
import {SavedDataNotice} from '../../section/SavedDataNotice';

const RESULT_MESSAGES: Record<RefreshResult, string> = {
  updated: 'Locales updated',
  unchanged: 'Your data is up to date',
  failed: 'Couldn’t refresh. Try again later.',
};

export function DatasetRow() {
  const dispatch = useAppDispatch();
  const summary = useOptionalDirectory()?.summary;
  const isRefreshing = useAppSelector(state => state.dataset.isRefreshing);

  const refreshWithToast = async () => {
    const result = await dispatch(refreshDataset());
    showToast(RESULT_MESSAGES[result], result === 'failed' ? 'error' : 'success');
  };

  return (
    <>
      <Row>
        <RowBody>
          <Icon name={summary ? 'cloud-check-outline' : 'cloud-off-outline'} />
          <RowText
            title={summary ? `${formatCount(summary.localeCount, 'locale')} saved` : 'No locales saved yet'}
            subtitle={summary ? `Version ${summary.version}` : 'Connect once to download them'}
          />
        </RowBody>
      </Row>
      {summary && <SavedDataNotice />}
      <RefreshButton
        label="Refresh data"
        icon="refresh"
        variant="outlined"
        isBusy={isRefreshing}
        onPress={() => void refreshWithToast()}
      />
    </>
  );
}

const RefreshButton = styled(Button)`
  margin: 0 ${INSETS.control}px 14px;
`;
