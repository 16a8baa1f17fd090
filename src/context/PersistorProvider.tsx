import {createContext, useContext, type ReactNode} from 'react';
import type {Persistor} from 'redux-persist';
import {PersistGate} from 'redux-persist/integration/react';

const PersistorContext = createContext<Persistor | undefined>(undefined);

/** Renders `children` once the persisted state is restored. */
export function PersistorProvider({
  persistor,
  children,
}: {
  persistor: Persistor;
  children: ReactNode;
}) {
  return (
    <PersistorContext value={persistor}>
      <PersistGate persistor={persistor}>{children}</PersistGate>
    </PersistorContext>
  );
}

export function usePersistor(): Persistor {
  const persistor = useContext(PersistorContext);
  if (!persistor) throw new Error('usePersistor must be called inside PersistorProvider');
  return persistor;
}
