import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../context/DeviceProvider';
import {useToast} from '../../context/ToastProvider';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import type {Language} from '../../i18n';
import type {ParcelDetail} from '../../services/generatedApi';
import {useDownloadProofMutation} from '../../services/proofApi';
import {runAfterSheetCloses} from '../../utils/runAfterSheetCloses';

export function useProofShare({id, code}: ParcelDetail, closeSheet: () => void) {
  const {t} = useTranslation('proof');
  const {showToast} = useToast();
  const {shareSheet} = useDevice();
  const [downloadProof, {isLoading, error}] = useDownloadProofMutation();

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const shareProof = useSingleFlight(async (language: Language) => {
    const {data: file} = await downloadProof({id, lang: language, fileName: `Kabidhi-${code}.pdf`});
    // Closing the sheet during the download cancels the share.
    if (!file || !isMountedRef.current) return;
    runAfterSheetCloses(closeSheet, () =>
      shareSheet
        .shareFile(file)
        .catch(() => showToast({tone: 'danger', message: t('shareFailed')})),
    );
  });

  return {shareProof, isDownloading: isLoading, downloadError: error};
}
