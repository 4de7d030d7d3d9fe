import SegmentedControl from '../common/SegmentedControl.js';

const ROLE_LABELS = { owner: 'Owner', provider: 'Provider', verifier: 'Verifier' };

/** `unreadCounts` maps a role to the count shown while that role is not selected. */
function RoleToggle({ roles, activeRole, unreadCounts = {}, onChange }) {
  const options = roles.map((role) => ({
    value: role,
    label: ROLE_LABELS[role],
    count: role === activeRole ? 0 : unreadCounts[role],
  }));
  return (
    <SegmentedControl label="Use Amblepaw as" options={options} value={activeRole} onChange={onChange} />
  );
}

export default RoleToggle;
