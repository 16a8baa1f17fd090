import {createContext, useContext, useEffect, useMemo, useState, type ReactNode} from 'react';
import {Toast, type ToastProps} from '../components';

const TOAST_DURATION_MS = 4000;

type ToastApi = {showToast: (toast: ToastProps) => void};

const ToastContext = createContext<ToastApi | undefined>(undefined);

export function ToastProvider({children}: {children: ReactNode}) {
  const [toast, setToast] = useState<ToastProps>();
  const toastApi = useMemo<ToastApi>(() => ({showToast: setToast}), []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={toastApi}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

export function useToast(): ToastApi {
  const toastApi = useContext(ToastContext);
  if (!toastApi) throw new Error('useToast must be called inside ToastProvider');
  return toastApi;
}
