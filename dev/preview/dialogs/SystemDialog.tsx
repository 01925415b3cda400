import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

interface SystemDialogProps extends PropsWithChildren {
  title: string;
  variant: 'alert' | 'sheet';
  onCancel: () => void;
}

/** A modal `<dialog>` is in the browser's top layer, above React Native Web's modals. */
export function SystemDialog({
  title,
  variant,
  onCancel,
  children,
}: SystemDialogProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);

  useEffect(() => {
    dialogRef.current?.showModal();
    // `showModal` focuses the first control, which would look like a default answer.
    dialogRef.current?.focus();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      className={`system-dialog system-${variant}`}
      aria-label={title}
      tabIndex={-1}
      onCancel={onCancel}
    >
      <h2>{title}</h2>
      {children}
    </dialog>
  );
}

/** Mounts a dialog outside the app's tree, and resolves to the value that it closes with. */
export function showDialog<Result>(
  renderDialog: (close: (result: Result) => void) => ReactElement,
): Promise<Result> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  return new Promise((resolve) => {
    root.render(
      renderDialog((result) => {
        root.unmount();
        container.remove();
        resolve(result);
      }),
    );
  });
}
