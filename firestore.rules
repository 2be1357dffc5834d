rules_version = '2';

// Cloud Functions use the Admin SDK, which bypasses these rules. Whatever has no `allow` below is
// denied, so no client can write any document.
service cloud.firestore {
  match /databases/{database}/documents {
    match /entitlements/{uid} {
      allow get: if request.auth != null
        && request.auth.uid == uid
        && request.auth.token.firebase.sign_in_provider == 'custom';
    }
  }
}
