rules_version = '2';

// Whatever no rule names is closed to every client: lotSecrets, the bid ledger and the rest.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function accountPath() {
      return /databases/$(database)/documents/users/$(request.auth.uid);
    }

    function isDeleted(account) {
      return account.get('deletedAt', null) != null;
    }

    // A token outlives a deleted account by an hour, so the document has the last word.
    function isActiveUser(userId) {
      return isUser(userId) && !(exists(accountPath()) && isDeleted(get(accountPath()).data));
    }

    // The role claim stays in the token after an unlink, so the user document must agree.
    function isDealerUser(dealerId) {
      return request.auth != null
        && request.auth.token.get('role', null) == 'dealer'
        && get(accountPath()).data.role == 'dealer'
        && get(accountPath()).data.dealerId == dealerId
        && !isDeleted(get(accountPath()).data);
    }

    function isPartyTo(deal) {
      return isActiveUser(deal.bidderId) || isDealerUser(deal.dealerId);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasExactly(data, fields) {
      return data.keys().hasOnly(fields) && data.keys().hasAll(fields);
    }

    function isText(value, longest) {
      return value is string && value.trim().size() > 0 && value.size() <= longest;
    }

    function isAlertPrefs(prefs) {
      return hasExactly(prefs, ['outbid', 'endingSoon', 'won'])
        && prefs.outbid is bool && prefs.endingSoon is bool && prefs.won is bool;
    }

    function isProfile(data) {
      return isText(data.firstName, 80)
        && isText(data.lastName, 80)
        && isText(data.phone, 25)
        && data.country in ['US', 'CA', 'MX']
        && isText(data.region, 60)
        && (!('alertPrefs' in data) || isAlertPrefs(data.alertPrefs));
    }

    function isWatch(id, data) {
      return hasExactly(data, ['userId', 'lotId', 'createdAt'])
        && data.lotId.matches('[^/]{1,128}')
        && id == data.userId + '_' + data.lotId
        && data.createdAt is timestamp;
    }

    function isPushToken(data) {
      return hasExactly(data, ['userId', 'token', 'platform', 'prefs'])
        && isText(data.token, 1024)
        && isText(data.platform, 20)
        && isAlertPrefs(data.prefs);
    }

    // Lets an owner look for, or remove, a document of theirs that is not there.
    function isAbsentAndMine(ownerInId) {
      return resource == null && isUser(ownerInId);
    }

    match /auctions/{id} { allow read; }
    match /lots/{id} { allow read; }
    match /media/{id} { allow read; }
    match /dealers/{id} { allow read; }
    match /bidEvents/{id} { allow read; }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && !isDeleted(resource.data)
        && changesOnly(['firstName', 'lastName', 'phone', 'country', 'region', 'alertPrefs'])
        && isProfile(request.resource.data);
    }

    match /maxBids/{id} {
      allow get: if isAbsentAndMine(id.replace('^.*_', ''));
      allow read: if isUser(resource.data.userId);
    }

    match /alerts/{id} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && changesOnly(['readAt'])
        && request.resource.data.readAt is timestamp;
    }

    match /watches/{id} {
      allow get, delete: if isAbsentAndMine(id.split('_')[0]);
      allow read, delete: if isUser(resource.data.userId);
      allow create, update: if isActiveUser(request.resource.data.userId)
        && (resource == null || isUser(resource.data.userId))
        && isWatch(id, request.resource.data);
    }

    match /pushTokens/{id} {
      allow read, delete: if isUser(resource.data.userId);
      allow create, update: if isActiveUser(request.resource.data.userId)
        && (resource == null || isUser(resource.data.userId))
        && isPushToken(request.resource.data);
    }

    match /threads/{id} {
      allow get: if isAbsentAndMine(id.replace('^.*_', ''));
      allow read: if isPartyTo(resource.data);

      match /messages/{messageId} {
        allow read: if isPartyTo(get(/databases/$(database)/documents/threads/$(id)).data);
      }
    }

    match /sales/{lotId} {
      allow read: if isPartyTo(resource.data);
    }
  }
}
