import {useRef, useState} from 'react';
import {useDevice} from '../../context/DeviceProvider';
import {parseParcelCode} from '../../utils/parcelCode';
import {useFindParcelId} from './useFindParcelId';

export type ScanResult =
  | {kind: 'foreign'}
  | {kind: 'unknown' | 'match' | 'mismatch'; code: string}
  | {kind: 'failure'; code: string; error: unknown};

type ScanOptions = {
  /** When set, a code is compared with this one instead of being looked up. */
  expectedCode: string | undefined;
  onFound: (parcelId: string) => void;
};

/** Resolves a scanned or typed code to a call of `onFound`, or to a `result` to display. */
export function useScanResult({expectedCode, onFound}: ScanOptions) {
  const findParcelId = useFindParcelId();
  const device = useDevice();
  const [result, setResult] = useState<ScanResult>();
  const [pendingCode, setPendingCode] = useState<string>();
  const isLookupRunning = useRef(false);

  function showResult(nextResult: ScanResult) {
    device.triggerHaptic(nextResult.kind === 'match' ? 'success' : 'error');
    setResult(nextResult);
  }

  async function lookUpCode(code: string) {
    isLookupRunning.current = true;
    setPendingCode(code);
    try {
      const parcelId = await findParcelId(code);
      if (parcelId) onFound(parcelId);
      else showResult({kind: 'unknown', code});
    } catch (error) {
      showResult({kind: 'failure', code, error});
    } finally {
      isLookupRunning.current = false;
      setPendingCode(undefined);
    }
  }

  function resolveText(text: string) {
    if (isLookupRunning.current) return;
    setResult(undefined);
    const code = parseParcelCode(text);
    if (!code) showResult({kind: 'foreign'});
    else if (expectedCode) showResult({kind: code === expectedCode ? 'match' : 'mismatch', code});
    else void lookUpCode(code);
  }

  return {result, pendingCode, resolveText, clearResult: () => setResult(undefined)};
}
