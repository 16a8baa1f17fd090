import {useAppDispatch} from './useAppStore';
import {useLanguage} from './useLanguage';

export function useOpenPrivacyNotice(): () => void {
  const dispatch = useAppDispatch();
  const {language} = useLanguage();
  return () =>
    dispatch((_dispatch, _getState, {device, apiBaseUrl}) =>
      device.openUrl(`${apiBaseUrl}/privacy?lang=${language}`).catch(device.reportError),
    );
}
