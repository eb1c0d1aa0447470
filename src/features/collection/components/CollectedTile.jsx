import { Pressable } from 'react-native';
import ElementTile from '../../../shared/components/ElementTile';
import { MIN_TOUCH_SIZE } from '../../../shared/styles/layout';

/** A button that opens a collected element. `children` appear beside its tile. */
export default function CollectedTile({ element, label, onOpenElement, children }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onOpenElement(element.atomicNumber)}
      testID={`collected-tile-${element.symbol}`}
      className="flex-row items-center gap-3 active:opacity-60"
    >
      <ElementTile element={element} size={MIN_TOUCH_SIZE} />
      {children}
    </Pressable>
  );
}
