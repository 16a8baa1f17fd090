import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {AccessibilityInfo, Button, Modal, Text, TextInput} from 'react-native';
import {Overlay} from './Overlay';

function SheetContent() {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <TextInput aria-label="Office" />
      <Button title="Open picker" onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <Overlay label="Picker" onClose={() => setIsPickerOpen(false)}>
          <Text>January</Text>
        </Overlay>
      )}
    </>
  );
}

function openNestedOverlay() {
  const onClose = jest.fn();
  render(
    <Overlay label="Sheet" onClose={onClose}>
      <SheetContent />
    </Overlay>,
  );
  fireEvent.changeText(screen.getByLabelText('Office'), 'Nyegezi');
  fireEvent.press(screen.getByText('Open picker'));
  return {onClose};
}

describe('a nested overlay', () => {
  test('presents no second Modal', () => {
    openNestedOverlay();

    expect(screen.getByText('January')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('hides the outer content from screen readers', () => {
    openNestedOverlay();

    expect(screen.queryByLabelText('Office')).toBeNull();
  });

  test('is announced to screen readers', () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    openNestedOverlay();

    expect(announce.mock.calls).toEqual([['Picker']]);
  });

  test('closes alone on the hardware back button, and the outer content keeps its state', () => {
    const {onClose} = openNestedOverlay();

    fireEvent(screen.getByLabelText('Picker'), 'requestClose');

    expect(screen.queryByText('January')).toBeNull();
    expect(screen.getByLabelText('Office')).toHaveDisplayValue('Nyegezi');
    expect(onClose).not.toHaveBeenCalled();
  });
});
