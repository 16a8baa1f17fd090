import {createContext, useContext, useLayoutEffect, useState, type ReactNode} from 'react';
import {Modal, View} from 'react-native';
import {useAnnouncement} from './useAnnouncement';

type OverlayProps = {
  label?: string;
  /** Called by the hardware back button. */
  onClose: () => void;
  children: ReactNode;
};

type SetNestedOverlay = (overlay: OverlayProps | undefined) => void;

const NestedOverlayContext = createContext<SetNestedOverlay | undefined>(undefined);

function ModalOverlay(props: OverlayProps) {
  const [nestedOverlay, setNestedOverlay] = useState<OverlayProps>();
  const {label, onClose} = nestedOverlay ?? props;
  // A screen reader reports a new Modal, but not new content in an open one.
  useAnnouncement(nestedOverlay?.label);
  // Not animated: iOS cannot present a Modal while another is being dismissed.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose()}>
      <NestedOverlayContext value={setNestedOverlay}>
        <View collapsable={false} aria-hidden={nestedOverlay !== undefined} className="flex-1">
          {props.children}
        </View>
        {nestedOverlay && <View className="absolute inset-0">{nestedOverlay.children}</View>}
      </NestedOverlayContext>
    </Modal>
  );
}

/**
 * Covers the window while it is mounted. One overlay can open inside another, and then shares its
 * Modal: on iOS, a Modal that unmounts while it presents a second one stays on screen, empty, and
 * blocks every touch.
 */
export function Overlay({label, onClose, children}: OverlayProps) {
  const setNestedOverlay = useContext(NestedOverlayContext);

  useLayoutEffect(() => {
    setNestedOverlay?.({label, onClose, children});
    return () => setNestedOverlay?.(undefined);
  }, [setNestedOverlay, label, onClose, children]);

  if (setNestedOverlay) return null;
  return (
    <ModalOverlay label={label} onClose={onClose}>
      {children}
    </ModalOverlay>
  );
}
