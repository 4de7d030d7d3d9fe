import { DELETED_USER_NAME } from '../../../functions/domain/accounts.js';
import Card from '../common/Card.js';
import IconText from '../common/IconText.js';

function DeletionConsequences({ isProvider }) {
  return (
    <>
      <Card title="What we delete">
        <IconText icon="account">Your name, city, addresses and phone number</IconText>
        <IconText icon="paw">Your pets and their photos</IconText>
        {isProvider && <IconText icon="card-account-details">Your provider profile and ID photos</IconText>}
        <IconText icon="map-marker-path">The routes of your walks</IconText>
        <IconText icon="credit-card">Your saved cards</IconText>
      </Card>
      <Card title="What stays">
        <IconText icon="message-text">
          The text of your messages and reviews, shown as from “{DELETED_USER_NAME}”
        </IconText>
        <IconText icon="receipt-text">
          The dates and amounts of past bookings, for our financial records
        </IconText>
      </Card>
    </>
  );
}

export default DeletionConsequences;
