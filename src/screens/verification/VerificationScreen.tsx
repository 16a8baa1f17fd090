import {useEffect, useState} from 'react';
import {refetchOptions} from '../../services/api';
import type {Verification} from '../../services/generatedApi';
import {useGetVerificationQuery} from '../../services/verificationApi';
import {QueryErrorState} from '../errors/QueryErrorState';
import {ConsentStep} from './components/ConsentStep';
import {DocumentsStep} from './components/DocumentsStep';
import {VerificationLayout} from './components/VerificationLayout';
import {VerificationSkeleton} from './components/VerificationSkeleton';
import {VerificationStatus} from './components/VerificationStatus';
import {useVerificationPhotos} from './useVerificationForm';

function VerificationSteps({verification}: {verification: Verification}) {
  const {state, imageRetentionDays} = verification;
  const {hasPhotos, discardPhotos} = useVerificationPhotos();
  // Draft photos exist only after consent, and outlive an app that was killed during capture.
  const [step, setStep] = useState<'status' | 'consent' | 'documents'>(
    hasPhotos ? 'documents' : 'status',
  );
  const isSubmitted = state === 'pending' || state === 'verified';

  useEffect(() => {
    if (isSubmitted && hasPhotos) discardPhotos();
  }, [isSubmitted, hasPhotos, discardPhotos]);

  if (!isSubmitted && step === 'documents') return <DocumentsStep />;
  if (state === 'none' || (state === 'rejected' && step === 'consent')) {
    return (
      <ConsentStep retentionDays={imageRetentionDays} onConsent={() => setStep('documents')} />
    );
  }
  return (
    <VerificationStatus
      verification={{...verification, state}}
      onResubmit={() => setStep('consent')}
    />
  );
}

export function VerificationScreen() {
  const query = useGetVerificationQuery(undefined, refetchOptions);
  // Each new state starts again at its first step.
  if (query.data) return <VerificationSteps key={query.data.state} verification={query.data} />;
  return (
    <VerificationLayout>
      {query.error ? <QueryErrorState query={query} /> : <VerificationSkeleton />}
    </VerificationLayout>
  );
}
