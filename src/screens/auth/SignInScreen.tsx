import {useFormik} from 'formik';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';
import {object} from 'yup';
import {Button, Card, CustodyChain, PhoneField, Screen, Text} from '../../components';
import {useLanguage} from '../../hooks/useLanguage';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import type {StackScreenProps} from '../../navigation/types';
import {useFormError} from '../../services/apiErrors';
import {useSendSignInCodeMutation} from '../../services/authApi';
import {createPhoneSchema} from '../../utils/fieldSchemas';
import {ErrorNotice} from '../errors/ErrorNotice';
import {BrandHeader} from './components/BrandHeader';
import {PrivacyLink} from './components/PrivacyLink';

const signInSchema = object({phone: createPhoneSchema()});

export function SignInScreen({navigation}: StackScreenProps<'SignIn'>) {
  const {t} = useTranslation('auth');
  const {language} = useLanguage();
  const [sendCode] = useSendSignInCodeMutation();
  const {formError, showError, clearError} = useFormError();
  const scrollRef = useRef<ScrollView>(null);

  const form = useFormik({
    initialValues: {phone: ''},
    validationSchema: signInSchema,
    async onSubmit({phone}) {
      clearError();
      try {
        navigation.navigate('VerifyCode', await sendCode({body: {phone, language}}).unwrap());
      } catch (error) {
        showError(error, form);
      }
    },
  });
  const submit = useSingleFlight(form.submitForm);
  const phoneError = form.submitCount > 0 ? form.errors.phone : undefined;

  return (
    <Screen
      scrollRef={scrollRef}
      header={<BrandHeader />}
      footer={
        <>
          <Button label={t('sendCode')} isLoading={form.isSubmitting} onPress={submit} />
          <PrivacyLink />
        </>
      }>
      <Card className="mt-3 py-5">
        <CustodyChain
          nodes={[
            {
              party: 'seller',
              label: t('chain.seller'),
              caption: t('chain.photos'),
              state: 'confirmed',
            },
            {
              party: 'carrier',
              label: t('chain.carrier'),
              caption: t('chain.pin'),
              state: 'confirmed',
            },
            {party: 'buyer', label: t('chain.buyer'), caption: t('chain.pin'), state: 'confirmed'},
          ]}
        />
      </Card>
      <View className="my-3 gap-2">
        <Text role="heading" variant="title">
          {t('title')}
        </Text>
        <Text color="secondary">{t('subtitle')}</Text>
      </View>
      {/* On a small phone, a message appears below the visible area. */}
      <View
        className="gap-3"
        onLayout={() => (phoneError || formError) && scrollRef.current?.scrollToEnd()}>
        <PhoneField
          label={t('phoneLabel')}
          prefix="+255"
          placeholder="712 345 678"
          hint={t('phoneHint')}
          autoComplete="tel"
          returnKeyType="send"
          value={form.values.phone}
          error={phoneError}
          onChangeText={form.handleChange('phone')}
          onSubmitEditing={() => submit()}
        />
        <ErrorNotice error={formError} onRetry={submit} />
      </View>
    </Screen>
  );
}
