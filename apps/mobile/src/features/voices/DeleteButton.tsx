import { useState } from 'react';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/Sheet';

interface DeleteButtonProps {
  /** "this take" */
  what: string;
  message: string;
  onDelete: () => void;
}

export function DeleteButton({ what, message, onDelete }: DeleteButtonProps) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="link"
        size="small"
        tone="danger"
        icon="trash-outline"
        label={`Delete ${what}`}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={`Delete ${what}?`}
          message={message}
          confirmLabel="Delete"
          onConfirm={onDelete}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
