import type {NotificationTap, Unsubscribe} from './types';

type TapListener = (tap: NotificationTap) => void;

/** Keeps the latest tap until a listener exists: a tap can start the app before it renders. */
export function createTapChannel() {
  const listeners = new Set<TapListener>();
  let pendingTap: NotificationTap | null = null;

  function publish(tap: NotificationTap): void {
    pendingTap = listeners.size === 0 ? tap : null;
    listeners.forEach(listener => listener(tap));
  }

  function subscribe(listener: TapListener): Unsubscribe {
    listeners.add(listener);
    if (pendingTap) {
      publish(pendingTap);
    }
    return () => {
      listeners.delete(listener);
    };
  }

  return {publish, subscribe};
}
