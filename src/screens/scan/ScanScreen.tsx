import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BarHeader, Button, EmptyState, Screen} from '../../components';
import {useDevice} from '../../context/DeviceProvider';
import {useCameraPermission} from '../../hooks/useCameraPermission';
import type {StackScreenProps} from '../../navigation/types';
import {keepCodesUnbroken} from '../../utils/parcelCode';
import {CodeEntrySheet} from './components/CodeEntrySheet';
import {ScanResultSheet} from './components/ScanResultSheet';
import {Viewfinder} from './components/Viewfinder';
import {useScanResult, type ScanResult} from './useScanResult';

export function ScanScreen({navigation, route}: StackScreenProps<'Scan'>) {
  const {t} = useTranslation(['scan', 'common']);
  const device = useDevice();
  const expectedCode = route.params?.expectedCode;
  const permission = useCameraPermission();
  const [isTyping, setIsTyping] = useState(false);
  const [typedText, setTypedText] = useState('');
  const {result, pendingCode, resolveText, clearResult} = useScanResult({
    expectedCode,
    onFound: openParcel,
  });
  const isCameraRefused = permission.status === 'denied' || permission.status === 'blocked';

  function openParcel(parcelId: string) {
    // The seller may have closed the scanner during a slow lookup.
    if (!navigation.isFocused()) return;
    device.triggerHaptic('success');
    navigation.replace('ParcelDetail', {parcelId});
  }

  function startTyping() {
    clearResult();
    setIsTyping(true);
  }

  function submitTypedText(text: string) {
    setTypedText(text);
    setIsTyping(false);
    resolveText(text);
  }

  function getInstruction() {
    if (pendingCode) return t('searching', {code: pendingCode});
    return expectedCode ? t('checkInstruction', {code: expectedCode}) : t('instruction');
  }

  function renderResultActions(scanResult: ScanResult) {
    if (scanResult.kind === 'match')
      return <Button label={t('common:done')} onPress={navigation.goBack} />;
    if (scanResult.kind === 'failure')
      return <Button label={t('common:retry')} onPress={() => resolveText(scanResult.code)} />;
    return (
      <>
        {!isCameraRefused && <Button label={t('scanAgain')} onPress={clearResult} />}
        <Button variant="secondary" label={t('typeCode')} onPress={startTyping} />
      </>
    );
  }

  return (
    <Screen
      isScrollable={isCameraRefused}
      header={<BarHeader title={t('title')} onClose={navigation.goBack} />}
      footer={
        <Button
          variant={isCameraRefused ? 'primary' : 'secondary'}
          icon="keypad-outline"
          label={t('typeCode')}
          isLoading={pendingCode !== undefined}
          onPress={startTyping}
        />
      }>
      {permission.status === 'granted' && (
        <Viewfinder
          instruction={keepCodesUnbroken(getInstruction())}
          isBusy={pendingCode !== undefined}
          onScan={text => !isTyping && !result && resolveText(text)}
        />
      )}
      {isCameraRefused && (
        <EmptyState illustration="camera" title={t('denied.title')} message={t('denied.message')}>
          {permission.status === 'denied' && (
            <Button variant="secondary" label={t('denied.allow')} onPress={permission.request} />
          )}
          {permission.status === 'blocked' && (
            <Button
              variant="secondary"
              label={t('common:openSettings')}
              onPress={() => device.permissions.openSettings().catch(device.reportError)}
            />
          )}
        </EmptyState>
      )}
      {isTyping && (
        <CodeEntrySheet
          initialText={typedText}
          submitLabel={t(expectedCode ? 'check' : 'find')}
          onSubmit={submitTypedText}
          onClose={() => setIsTyping(false)}
        />
      )}
      {result && (
        <ScanResultSheet
          result={result}
          expectedCode={expectedCode}
          footer={renderResultActions(result)}
          onClose={clearResult}
        />
      )}
    </Screen>
  );
}
