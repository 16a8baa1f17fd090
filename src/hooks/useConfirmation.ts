import {useState} from 'react';
import {useToast} from '../context/ToastProvider';
import {useSingleFlight} from './useSingleFlight';
import {useDescribeError} from '../services/apiErrors';

interface ConfirmationOptions {
  sendRequest: () => Promise<unknown>;
  successMessage: string;
  onSuccess: () => void;
}

/** Returns the `ConfirmSheet` props that send one request and show its progress and error. */
export function useConfirmation({sendRequest, successMessage, onSuccess}: ConfirmationOptions) {
  const {showToast} = useToast();
  const describeError = useDescribeError();
  const [state, setState] = useState<{isLoading?: boolean; error?: unknown}>({});

  const onConfirm = useSingleFlight(async () => {
    setState({isLoading: true});
    try {
      await sendRequest();
      showToast({tone: 'success', message: successMessage});
      onSuccess();
    } catch (error) {
      setState({error});
    }
  });

  return {
    onConfirm,
    isLoading: state.isLoading,
    error: state.error ? describeError(state.error).message : undefined,
  };
}
