import { useState } from 'react';
import { useStore } from 'zustand';
import Button from '../../components/common/Button.js';
import Dialog from '../../components/common/Dialog.js';
import { useChatContext } from '../../context/ChatContext.js';
import { useSignOut } from '../../hooks/useSignOut.js';

/** Asks for confirmation only if signing out would discard unsent messages. */
function SignOutButton() {
  const signOut = useSignOut();
  const hasUnsentMessages = useStore(useChatContext().outbox.store, ({ entries }) => entries.length > 0);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    signOut.run();
  }

  return (
    <>
      <Button
        label="Sign out"
        icon="logout"
        variant="outlined"
        isLoading={signOut.isPending}
        onPress={hasUnsentMessages ? () => setIsConfirming(true) : signOut.run}
      />
      {isConfirming && (
        <Dialog
          title="You have unsent messages"
          message="Signing out removes them from this phone."
          confirmLabel="Sign out anyway"
          isDestructive
          onCancel={() => setIsConfirming(false)}
          onConfirm={handleConfirm}
        />
      )}
    </>
  );
}

export default SignOutButton;
