rules_version = '2';

// Whatever no rule allows is denied. The server uses the Admin SDK, to which rules do not apply.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function hasRole(orgId, roles) {
      return request.auth != null
        && get(/databases/$(database)/documents/organisations/$(orgId)/members/$(request.auth.uid)).data.role in roles;
    }

    function isMember(orgId) {
      return hasRole(orgId, ['viewer', 'engineer', 'manager']);
    }

    function isManager(orgId) {
      return hasRole(orgId, ['manager']);
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function hasExactly(data, fieldNames) {
      return data.keys().hasAll(fieldNames) && data.keys().hasOnly(fieldNames);
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isBetween(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    // Milliseconds since the epoch, in the years 2000 to 2099.
    function isTime(value) {
      return isBetween(value, 946684800000, 4102444800000);
    }

    function hasCoordinates(data) {
      return isBetween(data.lat, -90, 90) && isBetween(data.lng, -180, 180);
    }

    // A user finds their organisations by a collection-group query on userId.
    match /{parentPath=**}/members/{memberId} {
      allow list: if isUser(resource.data.userId);
    }

    // Notification preferences. An absent field has its default, and only the server writes pushToken.
    match /users/{userId} {
      function isTimeOfDay(value) {
        return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
      }

      function hasValidQuietHours(start, end) {
        return (start == null && end == null) || (isTimeOfDay(start) && isTimeOfDay(end) && start != end);
      }

      function isValidChange(data, storedData) {
        return data.diff(storedData).affectedKeys()
            .hasOnly(['info', 'warning', 'critical', 'minEmailSeverity', 'quietStart', 'quietEnd', 'timezone'])
          && data.get('info', true) is bool
          && data.get('warning', true) is bool
          && data.get('critical', true) is bool
          && data.get('minEmailSeverity', null) in [null, 'info', 'warning', 'critical']
          && hasValidQuietHours(data.get('quietStart', null), data.get('quietEnd', null))
          && isText(data.get('timezone', 'UTC'), 1, 64);
      }

      allow get: if isUser(userId);
      allow create: if isUser(userId) && isValidChange(request.resource.data, {});
      allow update: if isUser(userId) && isValidChange(request.resource.data, resource.data);

      match /notifications/{notificationId} {
        allow read: if isUser(userId);
        allow update: if isUser(userId) && changesOnly(['displayedAt']) && request.resource.data.displayedAt is number;
      }
    }

    match /organisations/{orgId} {
      allow get: if isMember(orgId);

      match /members/{userId} {
        allow read: if isMember(orgId);
        allow update: if isUser(userId)
          && changesOnly(['tourDone', 'displayName'])
          && request.resource.data.tourDone is bool
          && isText(request.resource.data.displayName, 1, 80);
      }

      match /invitations/{invitationId} {
        allow read: if isManager(orgId);
      }

      match /sites/{siteId} {
        allow read: if isMember(orgId);

        // The channels that the site's loggers send, with their mappings, and what was rejected.
        match /ingestLogs/{logName} {
          allow read: if isManager(orgId);
        }

        match /{seriesName}/{periodId} {
          allow read: if seriesName in ['readingDays', 'readingMonths', 'readingYears'] && isMember(orgId);
        }
      }

      match /assets/{assetId} {
        allow read: if isMember(orgId);

        match /{seriesName}/{periodId} {
          allow read: if seriesName in ['readingDays', 'readingMonths', 'readingYears'] && isMember(orgId);
        }
      }

      match /alertRules/{ruleId} {
        allow read: if isMember(orgId);
      }

      match /alerts/{alertId} {
        allow read: if isMember(orgId);
      }

      // domain/visits/types.ts says who writes each field, and domain/visits/limits.ts names the limits.
      match /visits/{visitId} {
        function isOwnerOf(visit) {
          return isUser(visit.userId) && hasRole(orgId, ['engineer', 'manager']);
        }

        // As it is after the request, because the first route point is written together with the visit.
        function getVisitAfterWrite() {
          return getAfter(/databases/$(database)/documents/organisations/$(orgId)/visits/$(visitId)).data;
        }

        function isVisitOwner() {
          return request.auth != null
            && isOwnerOf(get(/databases/$(database)/documents/organisations/$(orgId)/visits/$(visitId)).data);
        }

        function isValidCheckIn(visit) {
          return visit.id == visitId && visit.orgId == orgId && isId(visit.siteId)
            && isText(visit.siteName, 1, 160) && isText(visit.userName, 1, 160)
            && hasExactly(visit.geofence, ['lat', 'lng', 'radiusM'])
            && hasCoordinates(visit.geofence) && isBetween(visit.geofence.radiusM, 1, 100000)
            && isBetween(visit.utcOffsetMin, -720, 840)
            && visit.checkInMethod in ['qr', 'proximity', 'none']
            && isTime(visit.checkInAt)
            && (visit.scannedQrCode == null || isText(visit.scannedQrCode, 1, 200))
            && visit.isTracked is bool && (visit.isTracked || visit.checkInMethod == 'none')
            && (visit.alertId == null || isId(visit.alertId));
        }

        // Up to the moment at which the visit is overdue.
        function isDuring(visit, time) {
          return isBetween(time, visit.checkInAt, visit.plannedEndAt + 30 * 60000);
        }

        function isValidProgress(visit) {
          let checkOut = visit.reportedCheckOut;
          return isBetween(visit.plannedEndAt, visit.checkInAt + 1, visit.checkInAt + 24 * 3600000)
            && isDuring(visit, visit.lastFixAt)
            && (visit.trackingResumedAt == null || isDuring(visit, visit.trackingResumedAt))
            && (checkOut == null || (hasExactly(checkOut, ['ts', 'reason']) && isDuring(visit, checkOut.ts)
              && checkOut.reason in ['manual', 'left_site', 'overdue']));
        }

        function isValidSummary(visit) {
          return isText(visit.workDone, 0, 20000) && isTime(visit.summarySavedAt)
            && visit.assetIds is list && visit.assetNames is list
            && visit.assetIds.size() <= 200 && visit.assetNames.size() == visit.assetIds.size()
            && visit.assetIds.join('').size() <= 200 * 128 && visit.assetNames.join('').size() <= 200 * 200;
        }

        function isNewVisit(visit) {
          let initialValues = {
            'assetIds': [], 'assetNames': [], 'workDone': '', 'summarySavedAt': null,
            'state': 'active', 'checkOutAt': null, 'checkOutReason': null, 'verification': null, 'receivedAt': null,
            'alertOpenedAt': null, 'trackingLoss': null, 'events': [], 'reviewDueAt': 0
          };
          let phoneFields = [
            'id', 'orgId', 'siteId', 'siteName', 'geofence', 'utcOffsetMin', 'userId', 'userName', 'checkInMethod',
            'checkInAt', 'scannedQrCode', 'isTracked', 'alertId',
            'plannedEndAt', 'lastFixAt', 'trackingResumedAt', 'reportedCheckOut'
          ];
          return visit.diff(initialValues).affectedKeys() == phoneFields.toSet()
            && isValidCheckIn(visit) && isValidProgress(visit);
        }

        // Times only move forward, and the check-out ends that.
        function isProgressUpdate(visit) {
          return changesOnly(['plannedEndAt', 'lastFixAt', 'trackingResumedAt', 'reportedCheckOut'])
            && resource.data.reportedCheckOut == null
            && visit.plannedEndAt >= resource.data.plannedEndAt && visit.lastFixAt >= resource.data.lastFixAt
            && isValidProgress(visit);
        }

        function isSummaryUpdate(visit) {
          return changesOnly(['assetIds', 'assetNames', 'workDone', 'summarySavedAt']) && isValidSummary(visit);
        }

        allow read: if isMember(orgId);
        allow create: if isOwnerOf(request.resource.data) && isNewVisit(request.resource.data);
        allow update: if isOwnerOf(resource.data)
          && (changesOnly([]) || isProgressUpdate(request.resource.data) || isSummaryUpdate(request.resource.data));

        match /routePoints/{pointId} {
          // The fix of the check-in is up to a minute older than the visit.
          function isValidPoint(point, visit) {
            return hasExactly(point, ['id', 'visitId', 'ts', 'lat', 'lng', 'accuracyM'])
              && point.id == pointId && point.visitId == visitId
              && hasCoordinates(point) && isBetween(point.accuracyM, 0, 100)
              && visit.isTracked
              && (pointId == 'check-in' ? isBetween(point.ts, visit.checkInAt - 60000, visit.checkInAt)
                : isDuring(visit, point.ts));
          }

          allow read: if isManager(orgId) || isVisitOwner();
          allow create: if request.auth != null && isOwnerOf(getVisitAfterWrite())
            && isValidPoint(request.resource.data, getVisitAfterWrite());
          allow update: if isVisitOwner() && changesOnly([]);
        }

        match /logEntries/{entryId} {
          function isValidEntry(entry) {
            return hasExactly(entry, ['id', 'visitId', 'assetId', 'assetName', 'text', 'createdAt'])
              && isId(entryId) && entry.id == entryId && entry.visitId == visitId
              && (entry.assetId == null ? entry.assetName == null : isId(entry.assetId) && isText(entry.assetName, 1, 400))
              && isText(entry.text, 0, 20000) && isTime(entry.createdAt);
          }

          allow read: if isMember(orgId);
          allow create: if isVisitOwner() && isValidEntry(request.resource.data);
          allow update: if isVisitOwner() && changesOnly([]);
        }

        // The media function sets `uploaded`, and deletes a record together with its file.
        match /media/{mediaId} {
          function isValidMedia(media) {
            return hasExactly(media,
                ['id', 'visitId', 'logEntryId', 'index', 'kind', 'storageKey', 'sizeBytes', 'durationSec', 'uploaded'])
              && media.id == mediaId && media.visitId == visitId && isId(media.logEntryId)
              && media.index is int && isBetween(media.index, 0, 19)
              && mediaId == media.logEntryId + '_' + string(media.index)
              && media.storageKey == ['logbook', orgId, visitId, mediaId].join('/')
              && isBetween(media.sizeBytes, 1, 20000000)
              && (media.kind == 'photo' ? media.durationSec == null
                : media.kind == 'video' && isBetween(media.durationSec, 0, 60))
              && media.uploaded == false
              && existsAfter(/databases/$(database)/documents/organisations/$(orgId)/visits/$(visitId)/logEntries/$(media.logEntryId));
          }

          allow read: if isMember(orgId);
          allow create: if isVisitOwner() && isValidMedia(request.resource.data);
          allow update: if isVisitOwner() && changesOnly([]);
        }
      }

      match /notes/{noteId} {
        allow read: if isMember(orgId);
      }

      match /accessNotes/{noteId} {
        allow read: if hasRole(orgId, ['engineer', 'manager']);
      }

      // A snapshot holds the access note of its time.
      match /snapshots/{snapshotId} {
        allow read: if hasRole(orgId, ['engineer', 'manager']);
      }

      match /reports/{reportId} {
        allow read: if isMember(orgId);
      }

      // Holds the addresses of people outside the organisation.
      match /reportSchedules/{siteId} {
        allow get: if isManager(orgId);
      }

      // The settings of a site's keys. Their hashes are in /keyHashes, which nobody reads.
      match /ingestKeys/{keyId} {
        allow read: if isManager(orgId);
      }

      // A page's settings. Its subscribers are in a subcollection, which nobody reads.
      match /publicPages/{siteId} {
        allow read: if isManager(orgId);
      }

      // The settings, progress and summary of each file import.
      match /imports/{importId} {
        allow read: if isManager(orgId);
      }

      // The samples behind Portfolio's summary curve.
      match /portfolioDays/{date} {
        allow read: if isMember(orgId);
      }
    }
  }
}
