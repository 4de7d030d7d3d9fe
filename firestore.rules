rules_version = '2';

// Everything that is not allowed below is denied. Lengths and ranges repeat functions/domain/limits.js.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isCaller(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // An ID token outlives its account, so every write also checks the users document.
    function canWriteAs(userId) {
      return isCaller(userId) && !('deletionStartedAt' in getCaller());
    }

    function isVerifier() {
      return isSignedIn() && getCaller().isVerifier == true;
    }

    function isParty(data) {
      return isCaller(data.ownerId) || isCaller(data.providerId);
    }

    function getBooking(bookingId) {
      return get(/databases/$(database)/documents/bookings/$(bookingId)).data;
    }

    function isChatOpen(booking) {
      return booking.status in ['accepted', 'in_progress']
        || (booking.status == 'completed' && request.time < booking.completedAt + duration.value(24, 'h'));
    }

    function hasExactFields(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // The schemas count code points, while size() counts UTF-16 units.
    function countCodePoints(text) {
      return text.replace('.', '_').size();
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && countCodePoints(value) <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isNumberInRange(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    match /users/{userId} {
      function isOptionalContactDetails(details) {
        return details == null || (
          hasExactFields(details, ['address', 'entryNotes', 'phone'])
          && isText(details.address, 300)
          && isOptionalText(details.entryNotes, 1000)
          && isOptionalText(details.phone, 30));
      }

      function isValidUser(user) {
        return isText(user.displayName, 60)
          && isText(user.city, 80)
          && user.notificationsEnabled is bool
          && isOptionalText(user.pushToken, 300)
          && isOptionalContactDetails(user.pickupDetails)
          && isOptionalContactDetails(user.homeDetails);
      }

      allow get: if isCaller(userId);
      allow update: if canWriteAs(userId)
        && changesOnly(['displayName', 'city', 'notificationsEnabled', 'pushToken', 'pickupDetails', 'homeDetails'])
        && isValidUser(request.resource.data);

      match /notifications/{notificationId} {
        allow read: if isCaller(userId);
        allow update: if canWriteAs(userId)
          && changesOnly(['readAt'])
          && request.resource.data.readAt == request.time;
      }

      match /chatReadStates/{bookingId} {
        // Only the server adds to unreadMessageIds.
        function isValidReadState(state, previousMessageIds) {
          return hasExactFields(state, ['role', 'lastReadAt', 'unreadMessageIds'])
            && state.role in ['owner', 'provider']
            && getBooking(bookingId)[state.role + 'Id'] == userId
            && state.lastReadAt is timestamp
            && state.unreadMessageIds is list
            && state.unreadMessageIds.size() <= previousMessageIds.size()
            && state.unreadMessageIds.hasOnly(previousMessageIds);
        }

        allow read: if isCaller(userId);
        allow create: if canWriteAs(userId) && isValidReadState(request.resource.data, []);
        allow update: if canWriteAs(userId)
          && isValidReadState(request.resource.data, resource.data.unreadMessageIds);
      }
    }

    match /pets/{petId} {
      function isValidPet(pet) {
        return hasExactFields(pet, ['ownerId', 'name', 'species', 'breed', 'weightKg', 'notes', 'photoUrl'])
          && isText(pet.name, 60)
          && pet.species in ['dog', 'cat', 'other']
          && isOptionalText(pet.breed, 60)
          && (pet.weightKg == null || (isNumberInRange(pet.weightKg, 0, 200) && pet.weightKg > 0))
          && isOptionalText(pet.notes, 1000)
          && (pet.photoUrl == null || pet.photoUrl.matches('photos/[A-Za-z0-9_-]{20,128}'));
      }

      allow read: if isCaller(resource.data.ownerId);
      allow create: if canWriteAs(request.resource.data.ownerId) && isValidPet(request.resource.data);
      allow update: if canWriteAs(resource.data.ownerId)
        && isCaller(request.resource.data.ownerId)
        && isValidPet(request.resource.data);
    }

    match /providerProfiles/{userId} {
      // Rules have no loops, so each index of a bounded list is checked in turn.
      function isValidService(profile, index) {
        return index >= profile.services.size() || (
          profile.services[index] == {
            'kind': profile.serviceKinds[index],
            'unit': {'walk': 'per_walk_30min', 'boarding': 'per_night', 'daycare': 'per_day'}[profile.serviceKinds[index]],
            'priceMinor': profile.services[index].priceMinor
          }
          && profile.services[index].priceMinor is int
          && isNumberInRange(profile.services[index].priceMinor, 100, 1000000));
      }

      function isSlot(slot) {
        return [slot.size(), slot.weekday + 1, slot.start, slot.end, slot.start < slot.end].join(' ')
          .matches('3 [1-7] ([01][0-9]|2[0-3]):[0-5][0-9] (([01][0-9]|2[0-3]):[0-5][0-9]|24:00) true');
      }

      function isValidAvailability(slots, count) {
        return slots is list && count <= 14
          && (count < 1 || isSlot(slots[0])) && (count < 2 || isSlot(slots[1]))
          && (count < 3 || isSlot(slots[2])) && (count < 4 || isSlot(slots[3]))
          && (count < 5 || isSlot(slots[4])) && (count < 6 || isSlot(slots[5]))
          && (count < 7 || isSlot(slots[6])) && (count < 8 || isSlot(slots[7]))
          && (count < 9 || isSlot(slots[8])) && (count < 10 || isSlot(slots[9]))
          && (count < 11 || isSlot(slots[10])) && (count < 12 || isSlot(slots[11]))
          && (count < 13 || isSlot(slots[12])) && (count < 14 || isSlot(slots[13]));
      }

      function isValidDescription(profile) {
        return profile.bio is string && countCodePoints(profile.bio) <= 2000
          && isText(profile.city, 80)
          && isText(profile.cityKey, 320);
      }

      function areValidServices(profile) {
        return profile.services is list
          && profile.services.size() <= 3
          && profile.serviceKinds.size() == profile.services.size()
          && profile.serviceKinds.toSet().size() == profile.services.size()
          && isValidService(profile, 0) && isValidService(profile, 1) && isValidService(profile, 2);
      }

      function isValidSchedule(profile) {
        return profile.timeZone.matches('[A-Za-z][A-Za-z0-9_+/-]{1,63}')
          && isValidAvailability(profile.availability, profile.availability.size());
      }

      allow read: if isCaller(userId) || (isSignedIn() && resource.data.verification == 'approved');
      // One section per write keeps the evaluation under the limit of 1,000 expressions.
      allow update: if canWriteAs(userId) && (
        (changesOnly(['availability', 'timeZone']) && isValidSchedule(request.resource.data))
        || (changesOnly(['services', 'serviceKinds']) && areValidServices(request.resource.data))
        || (changesOnly(['bio', 'city', 'cityKey']) && isValidDescription(request.resource.data)));
    }

    match /verificationSubmissions/{submissionId} {
      allow read: if isCaller(resource.data.providerId) || isVerifier();
    }

    match /verificationReviews/{submissionId} {
      allow get: if isVerifier() && !isCaller(resource.data.providerId);
    }

    match /bookings/{bookingId} {
      allow read: if isParty(resource.data);

      match /contactDetails/{userId} {
        allow get: if isCaller(userId) || (isParty(getBooking(bookingId)) && isChatOpen(getBooking(bookingId)));
      }

      match /messages/{messageId} {
        allow read: if isParty(getBooking(bookingId));
        allow create: if canWriteAs(request.resource.data.senderId)
          && isParty(getBooking(bookingId))
          && isChatOpen(getBooking(bookingId))
          && hasExactFields(request.resource.data, ['bookingId', 'senderId', 'text', 'sentAt'])
          && request.resource.data.bookingId == bookingId
          && isText(request.resource.data.text, 2000)
          && request.resource.data.sentAt == request.time;
      }
    }

    match /walkSessions/{sessionId} {
      function getSession() {
        return get(/databases/$(database)/documents/walkSessions/$(sessionId)).data;
      }

      function canRecord() {
        return canWriteAs(getSession().providerId)
          && getSession().state == 'active'
          && request.resource.data.receivedAt == request.time;
      }

      // The document id is seq, padded with zeros to 8 digits.
      function isValidRecord(record, recordId) {
        return record.sessionId == sessionId
          && record.seq is int
          && recordId.matches('[0-9]{8}') && int(recordId) == record.seq
          && record.recordedAt is timestamp;
      }

      function hasCoordinates(record) {
        return isNumberInRange(record.lat, -90, 90) && isNumberInRange(record.lng, -180, 180);
      }

      allow get: if isParty(getBooking(sessionId));

      match /points/{pointId} {
        function isValidPoint(point) {
          return hasExactFields(point, ['sessionId', 'seq', 'lat', 'lng', 'accuracyM', 'recordedAt', 'receivedAt'])
            && isValidRecord(point, pointId)
            && hasCoordinates(point)
            && isNumberInRange(point.accuracyM, 0, 50);
        }

        allow read: if isParty(getBooking(sessionId));
        allow create: if canRecord() && isValidPoint(request.resource.data);
        allow update: if canRecord() && changesOnly(['receivedAt']);
      }

      match /walkEvents/{eventId} {
        function isValidEvent(event) {
          return hasExactFields(event, ['sessionId', 'seq', 'type', 'lat', 'lng', 'recordedAt', 'receivedAt'])
            && isValidRecord(event, eventId)
            && event.type in ['pee', 'poo', 'water', 'weak_gps', 'location_off', 'permission_revoked', 'tracking_interrupted']
            && ((event.lat == null && event.lng == null) || hasCoordinates(event));
        }

        allow read: if isParty(getBooking(sessionId));
        allow create: if canRecord() && isValidEvent(request.resource.data);
        allow update: if canRecord() && changesOnly(['receivedAt']);
      }
    }

    match /reviews/{bookingId} {
      allow read: if isSignedIn();
    }

    match /earnings/{providerId} {
      allow get: if isCaller(providerId);
    }

    match /payouts/{bookingId} {
      allow read: if isCaller(resource.data.providerId);
    }
  }
}
