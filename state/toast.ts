// A short message over any screen.
import { noop } from 'es-toolkit';
import { createContext, useContext } from 'react';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export const ToastContext = createContext<(toast: Toast) => void>(noop);

export const useShowToast = (): ((toast: Toast) => void) => useContext(ToastContext);
