rules_version = '2';

// Cloud Functions write everything except an owner's displayName.
// A collection without a match below is server-only.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isVerified() {
      return request.auth != null && request.auth.token.get('email_verified', false) == true;
    }

    function isVerifiedUser(userId) {
      return isVerified() && isUser(userId);
    }

    // Checks the id, not resource.data, so that a listener can wait for a missing document.
    function ownsDerivedId(documentId) {
      return isVerifiedUser(documentId.split('_')[0]);
    }

    function isValidDisplayName(name) {
      return name is string && name == name.trim() && name.matches('[^\\p{Cc}]{1,80}');
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isVerifiedUser(userId)
        && resource.data.status == 'active'
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['displayName'])
        && isValidDisplayName(request.resource.data.displayName);
    }

    match /studentProfiles/{userId} {
      allow get: if isVerifiedUser(userId);
    }

    match /wallets/{userId} {
      allow get: if isVerifiedUser(userId);
    }

    match /bankAccounts/{userId} {
      allow get: if isVerifiedUser(userId);
    }

    match /vouchers/{voucherId} {
      allow get: if ownsDerivedId(voucherId);
    }

    match /dailyRevenue/{revenueId} {
      allow get: if ownsDerivedId(revenueId);
    }

    match /admissions/{admissionId} {
      allow read: if isVerifiedUser(resource.data.studentId);
    }

    match /ledgerEntries/{entryId} {
      allow read: if isVerifiedUser(resource.data.walletId);
    }

    match /payments/{paymentId} {
      allow read: if isVerifiedUser(resource.data.studentId)
        || isVerifiedUser(resource.data.merchantId);
    }

    match /withdrawals/{withdrawalId} {
      allow read: if isVerifiedUser(resource.data.merchantId);
    }

    match /settings/{settingsId} {
      allow read: if isVerified();
    }

    match /mealWindows/{meal} {
      allow read: if isVerified();
    }

    match /diningPlans/{planId} {
      allow read: if isVerified();
    }

    match /residences/{residenceId} {
      allow read: if isVerified();
    }
  }
}
