import { useMutation } from '@tanstack/react-query';

/** Runs `action`, and shows its error below the button. */
export function ActionButton({ action, className, children }) {
  const { mutate, isPending, error } = useMutation({ mutationFn: async () => action() });
  return (
    <>
      <button className={className} disabled={isPending} onClick={() => mutate()}>
        {children}
      </button>
      {error && <p role="alert">{error.message}</p>}
    </>
  );
}
