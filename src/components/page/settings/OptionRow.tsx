import {useSheet} from '../../../hooks/modal/useSheet';
import type {IconName} from '../../common/Icon';
import type {Option} from '../../common/SegmentedControl';
import {OptionModal} from '../../modal/OptionModal';
import {SheetRow} from './SheetRow';

interface Props<Value> {
  icon: IconName;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionRow<Value>({icon, ...modalProps}: Props<Value>) {
  const {openSheet, sheetProps} = useSheet();
  const selectedOption = modalProps.options.find(option => option.value === modalProps.value);

  return (
    <>
      <SheetRow icon={icon} title={modalProps.title} subtitle={selectedOption?.label} onPress={openSheet} />
      <OptionModal {...modalProps} {...sheetProps} />
    </>
  );
}
