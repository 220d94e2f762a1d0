import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

const TOAST_DURATION_MS = 4000;

const ToastMessageContext = createContext<string | null>(null);
const ShowToastContext = createContext<(message: string) => void>(() => {});

export function ToastProvider({ children }: PropsWithChildren) {
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastMessageContext value={toast?.message ?? null}>
        {children}
      </ToastMessageContext>
    </ShowToastContext>
  );
}

export function useShowToast() {
  return useContext(ShowToastContext);
}

export function useToastMessage() {
  return useContext(ToastMessageContext);
}
