import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, useWindowDimensions, View, type ScrollView} from 'react-native';
import {object} from 'yup';
import {Button, PhoneField, Screen, Text} from '../../components';
import {useForm} from '../../hooks/useForm';
import {useLanguage} from '../../hooks/useLanguage';
import type {StackScreenProps} from '../../navigation/types';
import {useSendSignInCodeMutation} from '../../services/authApi';
import {createPhoneSchema} from '../../utils/fieldSchemas';
import {ErrorNotice} from '../errors/ErrorNotice';
import {BrandHeader} from './components/BrandHeader';
import {IntroChain} from './components/IntroChain';
import {PrivacyLink} from './components/PrivacyLink';

/** Below this window height, the chain would push the phone field out of view. */
const MIN_HEIGHT_FOR_CHAIN = 640;

const signInSchema = object({phone: createPhoneSchema()});

export function SignInScreen({navigation}: StackScreenProps<'SignIn'>) {
  const {t} = useTranslation('auth');
  const {language} = useLanguage();
  const [sendCode] = useSendSignInCodeMutation();
  const {height, fontScale} = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  const form = useForm({
    initialValues: {phone: ''},
    validationSchema: signInSchema,
    async onSubmit({phone}) {
      navigation.navigate('VerifyCode', await sendCode({body: {phone, language}}).unwrap());
    },
  });
  const {formError, submit} = form;
  const phoneError = form.getError('phone');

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
      {height / fontScale >= MIN_HEIGHT_FOR_CHAIN && <IntroChain />}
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
