rules_version = '2';

// Only a document's owner writes it. Whatever is not matched below is denied, and so is every
// delete. docs/architecture.md lists the owner and the readers of each collection.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Access ----

    function getDocument(collectionName, documentId) {
      return get(/databases/$(database)/documents/$(collectionName)/$(documentId)).data;
    }

    function hasMemberClaims() {
      return request.auth != null && 'memberId' in request.auth.token;
    }

    function isCaller(memberId) {
      return hasMemberClaims() && request.auth.token.memberId == memberId;
    }

    // Claims survive every token refresh, so each check also reads the live member document.
    function getLiveMember() {
      return getDocument('members', request.auth.token.memberId);
    }

    function isActiveMember() {
      return hasMemberClaims()
        && getLiveMember().status == 'active'
        && getLiveMember().authUserId == request.auth.uid
        && getLiveMember().practiceId == request.auth.token.practiceId;
    }

    function isMemberOf(practiceId) {
      return isActiveMember() && request.auth.token.practiceId == practiceId;
    }

    function isAdminOf(practiceId) {
      return isMemberOf(practiceId)
        && request.auth.token.role == 'admin'
        && getLiveMember().role == 'admin';
    }

    function grantsLocation(access, locationId) {
      return access.role == 'admin' || locationId in access.locationIds;
    }

    function hasLocationAccess(data) {
      return isMemberOf(data.practiceId)
        && grantsLocation(request.auth.token, data.locationId)
        && grantsLocation(getLiveMember(), data.locationId);
    }

    // The transaction that creates a document first reads it while it does not exist.
    function canGetLocationDocument() {
      return resource == null ? isActiveMember() : hasLocationAccess(resource.data);
    }

    // ---- Values ----

    function hasExactFields(data, fieldNames) {
      return data.keys().toSet() == fieldNames.toSet();
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isUnchanged(fieldNames) {
      return !getChangedFields().hasAny(fieldNames);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isName(value) {
      return isText(value, 100) && value.trim() != '';
    }

    function isIntegerBetween(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isCalendarDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isOptionalTimestamp(value) {
      return value == null || value is timestamp;
    }

    function isSlotList(values) {
      return values is list && values.size() <= 24 && values.hasOnly([
        'mon_morning', 'mon_midday', 'mon_afternoon', 'mon_evening',
        'tue_morning', 'tue_midday', 'tue_afternoon', 'tue_evening',
        'wed_morning', 'wed_midday', 'wed_afternoon', 'wed_evening',
        'thu_morning', 'thu_midday', 'thu_afternoon', 'thu_evening',
        'fri_morning', 'fri_midday', 'fri_afternoon', 'fri_evening',
        'sat_morning', 'sat_midday', 'sat_afternoon', 'sat_evening'
      ]);
    }

    function getDiagnosisGroups() {
      return [
        'language_development', 'articulation', 'auditory_processing', 'hearing', 'aphasia',
        'dysarthria', 'fluency', 'voice', 'swallowing', 'myofunctional'
      ];
    }

    // ---- Synced documents: patients, prescriptions, contacts and therapists ----

    function isSyncedDocument(data, ownFieldNames) {
      return hasExactFields(data, ownFieldNames.concat(
          ['practiceId', 'locationId', 'updatedAt', 'updatedBy', 'lastMutationId']))
        && data.updatedAt == request.time
        && data.updatedBy == request.auth.token.memberId
        && isText(data.lastMutationId, 128);
    }

    // Without the tombstone check, a retried create would restore a deleted document.
    function canCreateSyncedDocument(documentId, data) {
      return hasLocationAccess(data) && !exists(
        /databases/$(database)/documents/tombstones/$(documentId + '_' + data.locationId));
    }

    function canUpdateSyncedDocument() {
      return hasLocationAccess(resource.data) && isUnchanged(['practiceId', 'locationId']);
    }

    function isAtActiveLocation(data) {
      let location = getDocument('locations', data.locationId);
      return location.practiceId == data.practiceId && !location.archived;
    }

    function isAtSameLocation(data, referencedData) {
      return referencedData.practiceId == data.practiceId
        && referencedData.locationId == data.locationId;
    }

    match /patients/{patientId} {
      function isValidPatient(data) {
        return isSyncedDocument(data, [
            'firstName', 'lastName', 'birthDate', 'phone', 'email', 'guardianName', 'diagnosis',
            'diagnosisGroup', 'preferredSlots', 'priority', 'notes', 'state', 'therapistId',
            'assignedSlot', 'addedAt', 'placedAt', 'treatmentStartAt', 'archivedAt',
            'archiveReason', 'consent', 'consentAt', 'consentRecordedBy', 'importId'
          ])
          && isName(data.firstName)
          && isName(data.lastName)
          && (data.birthDate == null || isCalendarDate(data.birthDate))
          && (data.phone == null || data.phone.matches('[0-9 +]{1,40}'))
          && (data.email == null || (isText(data.email, 254) && data.email.matches('[^@ ]+@[^@ ]+[.][^@ ]+')))
          && (data.guardianName == null || isText(data.guardianName, 100))
          && isText(data.diagnosis, 500)
          && (data.diagnosisGroup == null || data.diagnosisGroup in getDiagnosisGroups())
          && isSlotList(data.preferredSlots)
          && (data.assignedSlot == null || isSlotList([data.assignedSlot]))
          && data.priority in ['normal', 'high', 'urgent']
          && isText(data.notes, 10000)
          && data.addedAt is timestamp
          && hasValidStateFields(data);
      }

      function hasValidStateFields(data) {
        return data.state == 'archived'
          ? hasValidArchiveFields(data)
          : data.archivedAt == null && data.archiveReason == null
            && (data.state == 'waiting' ? hasNoPlacement(data) : hasValidPlacement(data));
      }

      function hasValidArchiveFields(data) {
        return data.archivedAt is timestamp
          && data.archiveReason in ['treatment_completed', 'placed_elsewhere', 'unreachable', 'withdrew', 'other']
          && isOptionalTimestamp(data.placedAt)
          && isOptionalTimestamp(data.treatmentStartAt);
      }

      function hasNoPlacement(data) {
        return [data.therapistId, data.assignedSlot, data.placedAt, data.treatmentStartAt].hasOnly([null]);
      }

      function hasValidPlacement(data) {
        return data.therapistId is string
          && data.placedAt is timestamp
          && (data.state == 'in_treatment'
            ? data.treatmentStartAt is timestamp
            : data.treatmentStartAt == null);
      }

      function isTransitionAllowed(state, nextState) {
        return state == nextState || nextState in {
          'waiting': ['place_found', 'archived'],
          'place_found': ['in_treatment', 'waiting', 'archived'],
          'in_treatment': ['archived'],
          'archived': ['waiting']
        }[state];
      }

      function isValidNewPatient(data) {
        return data.state == 'waiting'
          && data.diagnosis.trim() != ''
          && data.consent == true
          && data.consentAt is timestamp
          && data.consentRecordedBy == request.auth.token.memberId
          && data.importId == null
          && isAtActiveLocation(data);
      }

      function isValidPatientChange(previous, data) {
        return isUnchanged(['consent', 'consentAt', 'consentRecordedBy', 'importId'])
          && isTransitionAllowed(previous.state, data.state)
          // An imported patient can lack a diagnosis, which must not block other changes.
          && (data.diagnosis == previous.diagnosis || data.diagnosis.trim() != '')
          && (data.therapistId in [null, previous.therapistId]
            || isAtSameLocation(data, getDocument('therapists', data.therapistId)))
          && (previous.state != 'archived' || data.state == 'archived' || isAtActiveLocation(data));
      }

      allow get: if canGetLocationDocument();
      allow list: if hasLocationAccess(resource.data);
      allow create: if canCreateSyncedDocument(patientId, request.resource.data)
        && isValidPatient(request.resource.data)
        && isValidNewPatient(request.resource.data);
      allow update: if canUpdateSyncedDocument()
        && isValidPatient(request.resource.data)
        && isValidPatientChange(resource.data, request.resource.data);
    }

    function canCreatePatientChild(documentId, data) {
      return canCreateSyncedDocument(documentId, data)
        && isAtSameLocation(data, getDocument('patients', data.patientId));
    }

    match /prescriptions/{prescriptionId} {
      function isValidPrescription(data) {
        return isSyncedDocument(data, [
            'patientId', 'issueDate', 'doctor', 'therapyType', 'sessions', 'validUntil', 'closedReason'
          ])
          && isCalendarDate(data.issueDate)
          && isCalendarDate(data.validUntil)
          && data.validUntil >= data.issueDate
          && isText(data.doctor, 100)
          && isText(data.therapyType, 100)
          && isIntegerBetween(data.sessions, 1, 100)
          && data.closedReason in [null, 'started', 'replaced'];
      }

      allow get: if canGetLocationDocument();
      allow list: if hasLocationAccess(resource.data);
      allow create: if canCreatePatientChild(prescriptionId, request.resource.data)
        && isValidPrescription(request.resource.data);
      allow update: if canUpdateSyncedDocument()
        && isUnchanged(['patientId'])
        && isValidPrescription(request.resource.data);
    }

    match /contacts/{contactId} {
      function isValidContact(data) {
        return isSyncedDocument(data, [
            'patientId', 'memberId', 'at', 'channel', 'outcome', 'note', 'reminderAt', 'reminderDone'
          ])
          && data.at is timestamp
          && data.channel in ['phone', 'email', 'letter', 'in_person']
          && data.outcome in ['reached', 'not_reached', 'left_message', 'declined']
          && isText(data.note, 10000)
          && isOptionalTimestamp(data.reminderAt)
          && data.reminderDone is bool;
      }

      allow get: if canGetLocationDocument();
      allow list: if hasLocationAccess(resource.data);
      allow create: if canCreatePatientChild(contactId, request.resource.data)
        && isCaller(request.resource.data.memberId)
        && isValidContact(request.resource.data);
      allow update: if canUpdateSyncedDocument()
        && isCaller(resource.data.memberId)
        && isUnchanged(['patientId', 'memberId'])
        && isValidContact(request.resource.data);
    }

    match /therapists/{therapistId} {
      function isValidTherapist(data) {
        return isSyncedDocument(data, ['name', 'weeklySlots', 'specialties', 'active', 'memberId'])
          && isName(data.name)
          && isIntegerBetween(data.weeklySlots, 0, 200)
          && data.specialties is list
          && data.specialties.size() <= 10
          && data.specialties.hasOnly(getDiagnosisGroups())
          && data.active is bool;
      }

      function hasValidMemberLink(data) {
        return data.memberId == null
          || getDocument('members', data.memberId).practiceId == data.practiceId;
      }

      allow get: if canGetLocationDocument();
      allow list: if hasLocationAccess(resource.data);
      allow create: if isAdminOf(request.resource.data.practiceId)
        && canCreateSyncedDocument(therapistId, request.resource.data)
        && isAtActiveLocation(request.resource.data)
        && isValidTherapist(request.resource.data)
        && hasValidMemberLink(request.resource.data);
      allow update: if isAdminOf(resource.data.practiceId)
        && canUpdateSyncedDocument()
        && isValidTherapist(request.resource.data)
        && (isUnchanged(['memberId']) || hasValidMemberLink(request.resource.data));
    }

    match /tombstones/{tombstoneId} {
      allow get: if canGetLocationDocument();
      allow list: if hasLocationAccess(resource.data);
    }

    // ---- Practice-wide documents ----

    match /practices/{practiceId} {
      function hasValidSettings(data) {
        return isName(data.name)
          && isIntegerBetween(data.expiryWarnDays, 1, 90)
          && isIntegerBetween(data.retentionMonths, 1, 120);
      }

      allow get: if isMemberOf(practiceId);
      // Rules cannot check a name against the time zone database, so a callable sets timeZone.
      allow update: if isAdminOf(practiceId)
        && getChangedFields().hasOnly(['name', 'expiryWarnDays', 'retentionMonths'])
        && hasValidSettings(request.resource.data);
    }

    match /locations/{locationId} {
      allow read: if isMemberOf(resource.data.practiceId);
    }

    match /members/{memberId} {
      function hasValidProfile(data) {
        return isName(data.name)
          && data.language in ['en', 'de']
          && (data.pushToken == null || isText(data.pushToken, 256))
          && hasExactFields(data.notificationSettings, ['reminderDue', 'prescriptionExpiring', 'urgentPatientAdded'])
          && data.notificationSettings.values().hasOnly([true, false]);
      }

      // A disabled or deleted member learns their status from their own document.
      allow get: if isCaller(memberId);
      allow read: if isMemberOf(resource.data.practiceId);
      allow update: if isCaller(memberId)
        && isActiveMember()
        && getChangedFields().hasOnly(['name', 'language', 'notificationSettings', 'pushToken'])
        && hasValidProfile(request.resource.data);
    }

    match /audit/{entryId} {
      allow read: if isAdminOf(resource.data.practiceId);
    }

    match /pushMessages/{messageId} {
      allow read: if isMemberOf(resource.data.practiceId) && isCaller(resource.data.memberId);
    }
  }
}
