import {useEffect, useRef, useState} from 'react';
import {useDevice} from '../../context/DeviceProvider';
import {useSingleFlight} from '../../hooks/useSingleFlight';
import type {Language} from '../../i18n';
import type {ParcelDetail} from '../../services/generatedApi';
import {useDownloadProofMutation} from '../../services/proofApi';

export function useProofShare({id, code}: ParcelDetail, onShared: () => void) {
  const {shareSheet} = useDevice();
  const [downloadProof, {isLoading, error}] = useDownloadProofMutation();
  const [hasShareFailed, setHasShareFailed] = useState(false);

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const shareProof = useSingleFlight(async (language: Language) => {
    setHasShareFailed(false);
    const {data: file} = await downloadProof({id, lang: language, fileName: `Kabidhi-${code}.pdf`});
    // Closing the sheet during the download cancels the share.
    if (!file || !isMountedRef.current) return;
    await shareSheet.shareFile(file).then(onShared, () => setHasShareFailed(true));
  });

  return {shareProof, isDownloading: isLoading, downloadError: error, hasShareFailed};
}
