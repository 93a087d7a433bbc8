rules_version = '2';

// A document has one owner who alone writes it from a phone, or only the server writes it.
// A collection with no write rule is written only by the server.
service cloud.firestore {
  match /databases/{database}/documents {

    // Value checks

    function hasExactKeys(map, keys) {
      return map.keys().hasAll(keys) && map.keys().hasOnly(keys);
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isOptionalPercent(value) {
      return value == null || (value is int && isInRange(value, 0, 100));
    }

    function isPosition(map) {
      return isInRange(map.lat, -90, 90)
        && isInRange(map.lng, -180, 180)
        && map.accuracyM is number && map.accuracyM >= 0
        && map.at is timestamp;
    }

    // Readable while inactive, so that a phone learns of its deactivation.
    match /users/{uid} {
      allow get: if request.auth.uid == uid;
    }

    match /orgs/{orgId} {

      // Identity. Reading the membership on every request makes a change take effect at once.

      function getMembership() {
        return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
      }

      function isMember() {
        let membership = getMembership();
        let revokedAt = membership.get('sessionsRevokedAt', null);
        return membership.orgId == orgId
          && membership.active == true
          && (revokedAt == null || request.auth.token.auth_time * 1000 > revokedAt.toMillis());
      }

      function isManager() {
        return isMember() && getMembership().role == 'manager';
      }

      function isOwner(staffId) {
        return isMember() && getMembership().staffId == staffId;
      }

      allow get: if isMember();

      // Staff

      match /staffDirectory/{staffId} {
        allow read: if isMember();
      }

      match /staff/{staffId} {
        allow read: if isManager() || isOwner(staffId);

        match /clientAccess/{clientId} {
          allow read: if isManager() || isOwner(staffId);
        }

        // Managers are excluded, because a notification names the sender of a private message.
        match /notifications/{notificationId} {
          allow read: if isOwner(staffId);
        }
      }

      // Clients

      function getClientPath(clientId) {
        return /databases/$(database)/documents/orgs/$(orgId)/clients/$(clientId);
      }

      match /clients/{clientId} {
        function hasClientAccess() {
          let staffId = getMembership().staffId;
          let access = get(/databases/$(database)/documents/orgs/$(orgId)/staff/$(staffId)/clientAccess/$(clientId)).data;
          return request.time >= access.validFrom && request.time < access.validUntil;
        }

        function canReadClient() {
          return isManager() || (isMember() && hasClientAccess());
        }

        allow read: if canReadClient();

        match /carePlans/{carePlanId} {
          allow read: if canReadClient();
        }

        match /assessments/{assessmentId} {
          allow read: if canReadClient();
        }

        match /handoverNotes/{visitId} {
          allow read: if canReadClient();
        }

        match /observationLogs/{logId} {
          function isValidMeasurement(log) {
            return (log.type == 'weight' && isInRange(log.value, 0.5, 400))
              || (log.type == 'pain' && log.value is int && isInRange(log.value, 0, 10))
              || (log.type == 'temperature' && isInRange(log.value, 30, 45))
              || (log.type == 'fluid' && isInRange(log.value, 1, 5000))
              || (log.type == 'note' && log.value == null && log.text != null);
          }

          // A log is marked "Entered in error" by its author or by a manager.
          function isValidCorrection(log) {
            let original = get(/databases/$(database)/documents/orgs/$(orgId)/clients/$(clientId)/observationLogs/$(log.correctsLogId)).data;
            return log.value == null
              && log.type == original.type
              && (isOwner(original.authorId) || isManager());
          }

          function isValidLog(log) {
            let units = {'weight': 'kg', 'pain': '/ 10', 'temperature': '°C', 'fluid': 'ml', 'note': ''};
            return hasExactKeys(log, ['id', 'clientId', 'visitId', 'type', 'value', 'text', 'unit',
                'correctsLogId', 'authorId', 'recordedAt', 'receivedAt'])
              && log.id == logId && isId(logId)
              && log.clientId == clientId
              && isOptionalId(log.visitId)
              && log.unit == units[log.type]
              && isOptionalText(log.text, 2000)
              && log.recordedAt is timestamp
              && log.receivedAt == request.time
              && (log.correctsLogId == null
                ? isValidMeasurement(log)
                : isId(log.correctsLogId) && isValidCorrection(log));
          }

          allow read: if canReadClient();
          // No access check: a log that was recorded offline must arrive after access has ended.
          allow create: if isOwner(request.resource.data.authorId)
            && exists(getClientPath(clientId))
            && isValidLog(request.resource.data);
        }
      }

      // Visits

      match /visits/{visitId} {
        function isInAccessWindow(scheduledStart) {
          return scheduledStart >= request.time - duration.value(7, 'd')
            && scheduledStart <= request.time + duration.value(14, 'd');
        }

        // A flat-earth distance. The extra metre covers its difference from the app's haversine.
        function isInsideGeofence(lat, lng, client) {
          let metersPerDegree = 111194.927;
          let northMeters = (lat - client.lat) * metersPerDegree;
          let eastMeters = (lng - client.lng) * metersPerDegree * client.cosLat;
          return math.sqrt(northMeters * northMeters + eastMeters * eastMeters) <= client.geofenceMeters + 1;
        }

        // A start is judged by its device time, so one made offline in time replaces 'missed'.
        function isValidStart(before, after) {
          return before.status in ['scheduled', 'late', 'missed']
            && after.diff(before).affectedKeys().hasOnly(['revision', 'status', 'startActionId',
              'previousVisitId', 'arrivedAt', 'arrivalReceivedAt', 'arrivalClockOffsetMs',
              'arriveLat', 'arriveLng', 'arriveAccuracyM'])
            && after.status == 'in_progress'
            && isId(after.startActionId)
            && isOptionalId(after.previousVisitId)
            && request.time >= before.dayStart - duration.value(5, 'm')
            && after.arrivedAt >= before.dayStart
            && after.arrivedAt < before.dayEnd
            && after.arrivedAt <= before.scheduledEnd
            && after.arrivalReceivedAt == request.time
            && after.arrivalClockOffsetMs is int
            && isInRange(after.arriveAccuracyM, 0, 100)
            && isInsideGeofence(after.arriveLat, after.arriveLng, get(getClientPath(before.clientId)).data);
        }

        function isValidTaskResult(result) {
          return hasExactKeys(result, ['done', 'reasonNotDone', 'markedAt', 'receivedAt'])
            && result.done in [true, false, null]
            && (result.done == false ? isText(result.reasonNotDone, 200) : result.reasonNotDone == null)
            && result.markedAt is timestamp
            && result.receivedAt == request.time;
        }

        // A task result and an end both send startActionId. It is not among their allowed changes,
        // so it must equal the stored one.
        function isValidTaskMark(before, after) {
          return before.status == 'in_progress'
            && after.diff(before).affectedKeys().hasOnly(['revision', 'taskResults', 'lastMarkedTask'])
            && after.lastMarkedTask in before.tasks
            && after.taskResults.diff(before.taskResults).affectedKeys().hasOnly([after.lastMarkedTask.id])
            && isValidTaskResult(after.taskResults[after.lastMarkedTask.id]);
        }

        function isValidEnd(before, after) {
          return before.status == 'in_progress'
            && after.diff(before).affectedKeys().hasOnly(['revision', 'status', 'departedAt',
              'departureReceivedAt', 'departureClockOffsetMs', 'note'])
            && after.status == 'completed'
            && after.departedAt > before.arrivedAt
            && after.departureReceivedAt == request.time
            && after.departureClockOffsetMs is int
            && isOptionalText(after.note, 2000);
        }

        allow read: if isManager()
          || (isOwner(resource.data.carerId) && isInAccessWindow(resource.data.scheduledStart));
        allow update: if isOwner(resource.data.carerId)
          && request.resource.data.revision == resource.data.revision + 1
          && (isValidStart(resource.data, request.resource.data)
            || isValidTaskMark(resource.data, request.resource.data)
            || isValidEnd(resource.data, request.resource.data));
      }

      // Alerts. Only membership and shape are checked: no visit, client or clock can block an SOS.

      match /alerts/{alertId} {
        function isValidAlert(alert) {
          return hasExactKeys(alert, ['id', 'visitId', 'clientId', 'raisedBy', 'carerId', 'category',
              'description', 'cannotStartReason', 'position', 'batteryPercent', 'status', 'createdAt',
              'receivedAt', 'ackBy', 'ackAt', 'resolvedBy', 'resolvedAt', 'resolutionNote'])
            && alert.id == alertId && isId(alertId)
            && isOptionalId(alert.visitId)
            && isOptionalId(alert.clientId)
            && alert.carerId == alert.raisedBy
            && alert.category in ['fall', 'medication', 'safeguarding', 'health_concern', 'sos',
              'cannot_start', 'no_answer']
            && (alert.description == '' || isText(alert.description, 2000))
            && alert.cannotStartReason in [null, 'pin_wrong', 'no_gps', 'arrived_after_end']
            && (alert.position == null
              || (hasExactKeys(alert.position, ['lat', 'lng', 'accuracyM', 'at']) && isPosition(alert.position)))
            && isOptionalPercent(alert.batteryPercent)
            && alert.status == 'open'
            && alert.createdAt is timestamp
            && alert.receivedAt == request.time
            && [alert.ackBy, alert.ackAt, alert.resolvedBy, alert.resolvedAt, alert.resolutionNote].hasOnly([null]);
        }

        allow read: if isManager()
          || (isOwner(resource.data.raisedBy) && resource.data.receivedAt >= request.time - duration.value(7, 'd'));
        allow create: if isOwner(request.resource.data.raisedBy) && isValidAlert(request.resource.data);
      }

      // Availability

      match /availability/{availabilityId} {
        function isLocalTime(value) {
          return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
        }

        // The app rejects past dates exactly. Two days here allow for time zones and a late sync.
        function isEditable(entry) {
          let date = timestamp.date(int(entry.date[0:4]), int(entry.date[5:7]), int(entry.date[8:10]));
          return isOwner(entry.staffId)
            && entry.markedBy == null
            && date >= request.time - duration.value(2, 'd');
        }

        function isValidEntry(entry) {
          return hasExactKeys(entry, ['id', 'staffId', 'date', 'start', 'end', 'kind', 'markedBy'])
            && entry.id == availabilityId && isId(availabilityId)
            && entry.date.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
            && isLocalTime(entry.start)
            && isLocalTime(entry.end)
            && entry.start < entry.end
            && entry.kind in ['available', 'unavailable'];
        }

        allow read: if isManager() || isOwner(resource.data.staffId);
        allow create: if isEditable(request.resource.data) && isValidEntry(request.resource.data);
        allow update: if isEditable(resource.data)
          && isEditable(request.resource.data)
          && isValidEntry(request.resource.data);
        allow delete: if isEditable(resource.data);
      }

      // Positions

      function isValidPing(ping, extraKeys) {
        return hasExactKeys(ping, ['id', 'staffId', 'visitId', 'lat', 'lng', 'accuracyM', 'at',
            'receivedAt'].concat(extraKeys))
          && isOptionalId(ping.visitId)
          && isPosition(ping)
          && ping.receivedAt == request.time;
      }

      match /locationPings/{pingId} {
        allow read: if isManager() || isOwner(resource.data.staffId);
        allow create: if isOwner(request.resource.data.staffId)
          && request.resource.data.id == pingId && isId(pingId)
          && isValidPing(request.resource.data, []);
        // Pings have no receipts, so a batch whose reply was lost is sent again unchanged.
        allow update: if isOwner(resource.data.staffId)
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['receivedAt'])
          && request.resource.data.receivedAt == request.time;
      }

      match /latestPositions/{staffId} {
        // A far-future `at` would block every later position, so it is refused.
        function isValidLatestPosition(position) {
          return isValidPing(position, ['batteryPercent', 'shiftEndsAt'])
            && position.id == staffId
            && position.staffId == staffId
            && position.at <= request.time + duration.value(5, 'm')
            && isOptionalPercent(position.batteryPercent)
            && position.shiftEndsAt is timestamp;
        }

        allow read: if isManager() || isOwner(staffId);
        allow create: if isOwner(staffId) && isValidLatestPosition(request.resource.data);
        allow update: if isOwner(staffId)
          && isValidLatestPosition(request.resource.data)
          && request.resource.data.at >= resource.data.at;
      }

      // Messages

      match /conversations/{conversationId} {
        // The id is `direct_{staffId}_{staffId}` in ascending order, or `management_{staffId}`.
        function isParticipant() {
          let parts = conversationId.split('_');
          return parts[0] == 'direct'
            ? parts.size() == 3 && parts[1] < parts[2] && (isOwner(parts[1]) || isOwner(parts[2]))
            : parts[0] == 'management' && parts.size() == 2 && (isManager() || isOwner(parts[1]));
        }

        allow get: if isParticipant();
        allow list: if (isMember() && getMembership().staffId in resource.data.memberIds)
          || (isManager() && resource.data.kind == 'management');

        match /messages/{messageId} {
          function isValidMessage(message) {
            return hasExactKeys(message, ['id', 'conversationId', 'senderId', 'body', 'sentAt',
                'receivedAt', 'readBy'])
              && message.id == messageId && isId(messageId)
              && message.conversationId == conversationId && isId(conversationId)
              && isText(message.body, 2000)
              && message.sentAt is timestamp
              && message.receivedAt == request.time
              && message.readBy == [];
          }

          allow read: if isParticipant();
          allow create: if isParticipant()
            && isOwner(request.resource.data.senderId)
            && isValidMessage(request.resource.data);
        }

        match /readReceipts/{staffId} {
          allow read: if isParticipant();
          allow create, update: if isParticipant()
            && isOwner(staffId)
            && hasExactKeys(request.resource.data, ['id', 'readUpTo'])
            && request.resource.data.id == staffId
            && request.resource.data.readUpTo <= request.time;
        }
      }

      // Action receipts

      match /actionReceipts/{actionId} {
        function isValidOutcome(receipt) {
          return receipt.outcome == 'accepted'
            ? receipt.rejectionReason == null && receipt.payloadJson == null
            : receipt.outcome == 'rejected'
              && receipt.rejectionReason in ['visit_cancelled', 'visit_reassigned', 'visit_moved',
                'visit_started_elsewhere', 'visit_completed', 'visit_not_started', 'outside_geofence',
                'task_changed', 'not_allowed']
              && isOptionalText(receipt.payloadJson, 20000);
        }

        function isValidReceipt(receipt) {
          return hasExactKeys(receipt, ['id', 'staffId', 'kind', 'sequence', 'visitId', 'createdAt',
              'clockOffsetMs', 'receivedAt', 'outcome', 'rejectionReason', 'payloadJson'])
            && receipt.id == actionId && isId(actionId)
            && isText(receipt.kind, 40)
            && receipt.sequence is int
            && isOptionalId(receipt.visitId)
            && receipt.createdAt is timestamp
            && receipt.clockOffsetMs is int
            && receipt.receivedAt == request.time
            && isValidOutcome(receipt);
        }

        // Reading a missing receipt tells a rejected action from a deactivated user.
        allow get: if resource == null ? isMember() : isOwner(resource.data.staffId);
        allow read: if isManager();
        allow create: if isOwner(request.resource.data.staffId) && isValidReceipt(request.resource.data);
      }

      // Pay

      match /timesheetLines/{visitId} {
        allow read: if isManager() || isOwner(resource.data.staffId);
      }

      match /timesheetAdjustments/{adjustmentId} {
        allow read: if isManager() || isOwner(resource.data.staffId);
      }

      // Collections, with their subcollections, that only managers read

      match /{collectionName}/{documentPath=**} {
        allow read: if collectionName in ['visitSeries', 'payRates', 'chargeRates', 'invoiceSettings',
            'timesheetReviews', 'payrollExports', 'invoiceExports', 'auditEvents']
          && isManager();
      }
    }
  }
}
