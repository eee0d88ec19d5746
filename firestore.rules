rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    match /auctions/{id} { allow read; }
    match /lots/{id} { allow read; }
    match /media/{id} { allow read; }
    match /dealers/{id} { allow read; }
    match /bidEvents/{id} { allow read; }

    match /users/{userId} { allow get: if isUser(userId); }
    match /maxBids/{id} { allow read: if isUser(resource.data.userId); }
  }
}
