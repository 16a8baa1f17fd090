import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, Button, ConfirmSheet, type ButtonProps} from '../../../components';
import {ErrorNotice} from '../../errors/ErrorNotice';
import type {ChangeSheetProps} from '../types';

type FormSheetProps = ChangeSheetProps & {
  title: string;
  form: {isSubmitting: boolean; formError: unknown; submit: () => void};
  /** Asks before closing. */
  hasUnsavedText?: boolean;
  submitLabel?: string;
  submitVariant?: ButtonProps['variant'];
  children: ReactNode;
};

export function FormSheet({
  parcel,
  onClose,
  title,
  form,
  hasUnsavedText = false,
  submitLabel,
  submitVariant,
  children,
}: FormSheetProps) {
  const {t} = useTranslation(['changes', 'common']);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.keepEditing')}
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <BottomSheet
      title={title}
      subtitle={parcel.code}
      onClose={hasUnsavedText ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <>
          <ErrorNotice error={form.formError} />
          <Button
            label={submitLabel ?? t('common:save')}
            variant={submitVariant}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }>
      {children}
    </BottomSheet>
  );
}
