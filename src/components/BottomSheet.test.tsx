import {fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import '../i18n';
import {BottomSheet} from './BottomSheet';

test('the hardware back button closes the sheet', () => {
  const onClose = jest.fn();
  render(
    <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 0, left: 0}}>
      <BottomSheet title="More" onClose={onClose} />
    </SafeAreaInsetsContext>,
  );

  fireEvent(screen.getByLabelText('More'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});
