import { IMAGE_RETENTION_DAYS, UPLOAD_RETENTION_HOURS } from '../../../../functions/domain/verification.js';
import Card from '../../../components/common/Card.js';
import ListRow from '../../../components/common/ListRow.js';

function ConsentStep() {
  return (
    <Card>
      <ListRow
        icon="shield-check-outline"
        title="Why we ask"
        description="Owners trust you with their pets and keys. We match your photo ID to a selfie, and check that no other account uses those photos."
      />
      <ListRow
        icon="eye-lock-outline"
        title="Who sees it"
        description="Only our verification staff, and you can see each time they look. Owners never see your ID, selfie or birth date."
      />
      <ListRow
        icon="delete-clock-outline"
        title="How long we keep it"
        description={`We delete both photos ${IMAGE_RETENTION_DAYS} days after our decision, or after ${UPLOAD_RETENTION_HOURS} hours if you don’t submit. Your details stay until you delete your account.`}
      />
    </Card>
  );
}

export default ConsentStep;
