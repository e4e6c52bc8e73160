import {useSetting} from '../../../hooks/settings/useSetting';
import {Icon} from '../../common/Icon';
import {ThemedSwitch} from '../../common/ThemedSwitch';
import {ListRow, RowAccessory, RowBody} from '../../section/listRowParts';
import {RowText} from '../../section/RowText';

const TITLE = 'Anonymous diagnostics';

export function DiagnosticsRow() {
  const [isEnabled, setIsEnabled] = useSetting('diagnosticsEnabled');

  return (
    <ListRow>
      <RowBody $hasAccessory>
        <Icon name="chart-box-outline" />
        <RowText title={TITLE} subtitle="Never your location or saved places" />
      </RowBody>
      <RowAccessory>
        <ThemedSwitch label={TITLE} value={isEnabled} onChange={setIsEnabled} />
      </RowAccessory>
    </ListRow>
  );
}
