import { useEffect, useState } from 'react';
import Dialog from '../../components/common/Dialog.js';
import { useServices } from '../../context/ServicesContext.js';
import { useWrite } from '../../hooks/useWrite.js';

/** Shown on the first walk of a phone whose battery optimization can stop tracking. */
function BatteryTipDialog() {
  const { batteryTip } = useServices().tracking;
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    batteryTip.isDue().then(setIsOpen);
  }, [batteryTip]);

  function handleClose() {
    setIsOpen(false);
    batteryTip.markSeen();
  }

  const openSettings = useWrite(async () => {
    handleClose();
    await batteryTip.openSettings();
  });

  if (!isOpen) return null;
  return (
    <Dialog
      title="Keep tracking with the screen off"
      message="Some phones stop apps to save battery, which would leave a gap in the route. In Settings, find Amblepaw and choose “Unrestricted” or “Don’t optimize”."
      cancelLabel="Skip"
      confirmLabel="Open Settings"
      onCancel={handleClose}
      onConfirm={openSettings.run}
    />
  );
}

export default BatteryTipDialog;
