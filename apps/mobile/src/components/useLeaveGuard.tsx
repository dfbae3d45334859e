import { useState } from 'react';
import { useGoBack, useHoldBack } from './navigation';
import { ConfirmSheet } from './Sheet';

export const NOT_SAVED = 'This couldn’t be saved. Free some space and try again.';

/** Asks before unsaved changes are left behind. The screen draws `question`. */
export function useLeaveGuard(hasChanges: boolean) {
  const [isAsking, setAsking] = useState(false);
  const goBack = useGoBack();
  const leave = () => (hasChanges ? setAsking(true) : goBack());
  useHoldBack(hasChanges, leave);
  const question = isAsking && (
    <ConfirmSheet
      title="Leave without saving?"
      message="Your changes will be lost."
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      onConfirm={goBack}
      onClose={() => setAsking(false)}
    />
  );
  return { leave, question };
}
