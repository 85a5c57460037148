import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SIZES, SPACING } from '../../config/theme';
import { useSheetBottomPadding } from '../../hooks/useLayout';
import { usePressFilter } from '../../hooks/usePressFilter';
import Button from './Button';
import Sheet from './Sheet';

const BUTTON_GAP = SPACING.md;

/** In order of preference. `confirmOffset` is the distance from the bottom of the buttons up to the centre of the confirm button. */
const LAYOUTS = [
  { flexDirection: 'column', cancelSize: 'regular', confirmOffset: 1.5 * SIZES.button + BUTTON_GAP },
  { flexDirection: 'column-reverse', cancelSize: 'regular', confirmOffset: 0.5 * SIZES.button },
  { flexDirection: 'column', cancelSize: 'large', confirmOffset: 2.5 * SIZES.button + BUTTON_GAP },
];

/** Returns the first layout whose confirm button does not overlap a button that is centred on `openingPress`. */
const findLayout = (openingPress, buttonsBottomY) => {
  if (!openingPress) return LAYOUTS[0];
  const pressOffset = buttonsBottomY - openingPress.y;
  const overlapsOpener = ({ confirmOffset }) => Math.abs(confirmOffset - pressOffset) < SIZES.button;
  return LAYOUTS.find((layout) => !overlapsOpener(layout));
};

/** Asks before a destructive action. The confirm button never opens under the finger, wherever scrolling had put the opener. */
const ConfirmSheet = ({ title, message, confirmLabel, cancelLabel = 'Cancel', isBusy = false, onConfirm, onCancel }) => {
  const { height: windowHeight } = useWindowDimensions();
  const bottomPadding = useSheetBottomPadding();
  const pressFilter = usePressFilter();
  const [openingPress] = useState(pressFilter.getLastPress);
  const { flexDirection, cancelSize } = findLayout(openingPress, windowHeight - bottomPadding);

  // An action in progress cannot be withdrawn, so closing the sheet would only look like a cancellation.
  const handleClose = () => {
    if (!isBusy) onCancel();
  };

  const buttons = (
    <View style={{ flexDirection, gap: BUTTON_GAP }}>
      <Button label={confirmLabel} variant="danger" isBusy={isBusy} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" size={cancelSize} isDisabled={isBusy} onPress={onCancel} />
    </View>
  );
  return <Sheet title={title} message={message} footer={buttons} onClose={handleClose} />;
};

export default ConfirmSheet;
