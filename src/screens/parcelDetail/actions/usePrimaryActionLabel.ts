import {useTranslation} from 'react-i18next';
import {useWindowSize} from '../../../components';
import type {PrimaryAction} from './actionMenu';

/** A longer label would wrap. */
const MAX_LABEL_LENGTH = {narrow: 15, regular: 24};

/** Returns a function that gives an action's label as the action bar shows it in this window. */
export function usePrimaryActionLabel(): (action: PrimaryAction) => string {
  const {t} = useTranslation('detail');
  const {isNarrow} = useWindowSize();
  return action => {
    const fullLabel = t(`action.${action}`);
    const isTooLong = fullLabel.length > MAX_LABEL_LENGTH[isNarrow ? 'narrow' : 'regular'];
    return isTooLong && action !== 'share_proof' ? t(`shortAction.${action}`) : fullLabel;
  };
}
