import { useEffect } from 'react';
import { Platform } from 'react-native';
import Dialog from '../../components/common/Dialog.js';
import IconText from '../../components/common/IconText.js';
import { useServices } from '../../context/ServicesContext.js';
import { useWrite } from '../../hooks/useWrite.js';
import { colors } from '../../styles/theme.js';
import { getPermissionGuide } from '../../utils/permissionGuides.js';

/**
 * The steps that correct a permission `problem`. `onChange` receives null when the dialog is closed, and the
 * remaining problem, or null, when the user returns from the system settings.
 */
function PermissionStepsDialog({ problem, onChange }) {
  const { appState, tracking } = useServices();
  const openSettings = useWrite(() => tracking.openSettings(problem));
  const { title, reason, steps } = getPermissionGuide(problem, Platform.OS);

  useEffect(
    () => appState.subscribe((isActive) => isActive && tracking.checkPermissions().then(onChange)),
    [appState, onChange, tracking],
  );

  return (
    <Dialog
      title={title}
      message={reason}
      cancelLabel="Not now"
      confirmLabel="Open Settings"
      onCancel={() => onChange(null)}
      onConfirm={openSettings.run}
    >
      {steps.map((step, index) => (
        <IconText
          key={step}
          icon={`numeric-${index + 1}-circle`}
          iconColor={colors.primary}
          color="textPrimary"
        >
          {step}
        </IconText>
      ))}
    </Dialog>
  );
}

export default PermissionStepsDialog;
