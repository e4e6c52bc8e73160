import {useState} from 'react';
import type {LocaleDirectory} from '../../../domain/dataset/LocaleDirectory';
import type {Bounds} from '../../../domain/geo/Position';
import {useDirectory} from '../../../hooks/dataset/useDirectory';
import {useSheet} from '../../../hooks/modal/useSheet';

interface Selection {
  pinIndexes: number[];
  directory: LocaleDirectory;
  cameraBounds: Bounds;
}

/** A selection ends when the camera is sent elsewhere, and when a refresh gives its indexes to other locales. */
export function usePinSelection(cameraBounds: Bounds) {
  const directory = useDirectory();
  const {openSheet, sheetProps} = useSheet();
  const [selection, setSelection] = useState<Selection>();

  const isCurrent = selection?.directory === directory && selection.cameraBounds === cameraBounds;
  const pinIndexes = isCurrent ? selection.pinIndexes : [];
  const locales = pinIndexes.map(pinIndex => directory.getLocale(pinIndex));
  const isSinglePin = pinIndexes.length === 1;

  const selectPins = (pressedIndexes: number[]) => {
    setSelection({pinIndexes: pressedIndexes, directory, cameraBounds});
    if (pressedIndexes.length > 1) {
      openSheet();
    }
  };

  return {
    pinIndex: isSinglePin ? pinIndexes[0] : undefined,
    locale: isSinglePin ? locales[0] : undefined,
    locales,
    listSheetProps: {...sheetProps, isVisible: sheetProps.isVisible && locales.length > 1},
    selectPins,
    clearSelection: () => setSelection(undefined),
  };
}
