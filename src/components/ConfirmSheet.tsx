import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {Notice} from './Notice';
import {Text} from './Text';

type ConfirmSheetProps = {
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  isVisible?: boolean;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string;
  children?: ReactNode;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={sheetProps.onClose}
          />
        </>
      }>
      <Text color="secondary">{message}</Text>
      {children}
      {error ? <Notice tone="danger" message={error} /> : null}
    </BottomSheet>
  );
}
