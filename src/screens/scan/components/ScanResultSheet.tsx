import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BottomSheet, Card, IconBox, Text, useAnnouncement} from '../../../components';
import {useDescribeError} from '../../../services/apiErrors';
import {keepCodesUnbroken} from '../../../utils/parcelCode';
import type {ScanResult} from '../useScanResult';

const APPEARANCES = {
  match: {icon: 'checkmark-circle', tone: 'success'},
  mismatch: {icon: 'close-circle', tone: 'danger'},
  unknown: {icon: 'help-circle', tone: 'warning'},
  foreign: {icon: 'qr-code', tone: 'warning'},
  failure: {icon: 'cloud-offline', tone: 'warning'},
} as const;

type ScanResultSheetProps = {
  result: ScanResult;
  expectedCode: string | undefined;
  footer: ReactNode;
  onClose: () => void;
};

export function ScanResultSheet({result, expectedCode, footer, onClose}: ScanResultSheetProps) {
  const {t} = useTranslation('scan');
  const describeError = useDescribeError();
  const code = result.kind === 'foreign' ? undefined : result.code;
  const title = t(`${result.kind}.title`);
  const message =
    result.kind === 'failure'
      ? describeError(result.error).message
      : t(`${result.kind}.message`, {expectedCode});
  useAnnouncement(title);
  return (
    <BottomSheet title={title} onClose={onClose} footer={footer}>
      <Card className="items-center gap-3 py-6">
        <IconBox {...APPEARANCES[result.kind]} size={72} isRound />
        <View className="gap-1">
          {code && (
            <Text variant="title" className="text-center">
              {code}
            </Text>
          )}
          <Text color="secondary" className="text-center">
            {keepCodesUnbroken(message)}
          </Text>
        </View>
      </Card>
    </BottomSheet>
  );
}
