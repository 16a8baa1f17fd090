import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {BottomSheet, Button, TextField} from '../../../components';
import {useForm} from '../../../hooks/useForm';
import {parseParcelCode} from '../../../utils/parcelCode';

type CodeEntrySheetProps = {
  /** The text of the previous submission, so that a typo can be corrected. */
  initialText: string;
  submitLabel: string;
  onSubmit: (text: string) => void;
  onClose: () => void;
};

export function CodeEntrySheet({initialText, submitLabel, onSubmit, onClose}: CodeEntrySheetProps) {
  const {t} = useTranslation('scan');
  const form = useForm({
    initialValues: {code: initialText},
    validationSchema: object({
      code: string()
        .trim()
        .required(t('codeRequired'))
        .test('parcelCode', t('codeInvalid'), text => !text || parseParcelCode(text) !== undefined),
    }),
    onSubmit: ({code}) => onSubmit(code),
  });
  return (
    <BottomSheet
      title={t('typeCode')}
      onClose={onClose}
      footer={<Button label={submitLabel} onPress={form.submit} />}>
      <TextField
        label={t('codeLabel')}
        hint={t('codeHint')}
        value={form.values.code}
        error={form.getError('code')}
        onChangeText={form.handleChange('code')}
        onSubmitEditing={() => form.submit()}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
      />
    </BottomSheet>
  );
}
