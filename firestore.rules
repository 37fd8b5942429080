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

    // A user finds their organisations by a collection-group query on userId.
    match /{parentPath=**}/members/{memberId} {
      allow list: if isUser(resource.data.userId);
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

      // The settings of a site's keys. Their hashes are in /keyHashes, which nobody reads.
      match /ingestKeys/{keyId} {
        allow read: if isManager(orgId);
      }

      // The samples behind Portfolio's summary curve.
      match /portfolioDays/{date} {
        allow read: if isMember(orgId);
      }
    }
  }
}
