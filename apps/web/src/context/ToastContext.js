import { createContext, useContext, useEffect, useState } from 'react';
import { IoCheckmarkCircle } from 'react-icons/io5';

const TOAST_DURATION_MS = 8000;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={message => setToast({ message })}>
      {children}
      <div role="status">
        {toast && (
          <p className="toast notice">
            <IoCheckmarkCircle aria-hidden />
            {toast.message}
          </p>
        )}
      </div>
    </ToastContext>
  );
}

/** Returns `showToast(message)`, which confirms a completed action. */
export function useToast() {
  return useContext(ToastContext);
}
