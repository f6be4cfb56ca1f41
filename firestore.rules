rules_version = '2';

// Whatever no rule allows is denied, including `deletedAccounts` and the `users/{uid}` document.
// The field checks mirror src/schemas: change both together.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      // An ID token stays valid for up to an hour after its account is deleted.
      function isOwner() {
        return request.auth != null
          && request.auth.uid == uid
          && !exists(/databases/$(database)/documents/deletedAccounts/$(uid));
      }

      // Last write wins: `updatedAt` may not decrease. Each field of `fieldNames` is required,
      // because the check that reads a missing field fails.
      function canWrite(id, fieldNames) {
        let record = request.resource.data;
        return isOwner()
          && record.keys().hasOnly(fieldNames.concat(['id', 'updatedAt', 'syncedAt']))
          && record.id == id
          && isId(id)
          && isTimestamp(record.updatedAt)
          && record.syncedAt == request.time
          && (resource == null || record.updatedAt >= resource.data.updatedAt);
      }

      function isDeletedAfter(id, updatedAt) {
        let deletionPath = /databases/$(database)/documents/users/$(uid)/deletions/$(id);
        return exists(deletionPath) && get(deletionPath).data.updatedAt > updatedAt;
      }

      function canDelete(id) {
        return isOwner() && (resource == null || isDeletedAfter(id, resource.data.updatedAt));
      }

      match /sync/clock {
        allow get: if isOwner();
        allow create, update: if isOwner() && request.resource.data == {'syncedAt': request.time};
      }

      match /profiles/{id} {
        function isValid(profile) {
          return isText(profile.authSubject, 1, 128)
            && isTimestamp(profile.createdAt)
            && isText(profile.timezone, 1, 64)
            && (profile.zipCode == null || profile.zipCode.matches('[0-9]{5}'))
            && (profile.reminderTime == null || isTimeHHmm(profile.reminderTime))
            && isTimestamp(profile.disclaimerAcceptedAt);
        }
        allow read: if isOwner();
        allow create, update: if isValid(request.resource.data) && canWrite(id, [
          'authSubject', 'createdAt', 'timezone', 'zipCode', 'reminderTime', 'disclaimerAcceptedAt'
        ]);
      }

      match /devices/{id} {
        function isValid(device) {
          return isId(device.userId)
            && isText(device.serial, 1, 64)
            && isText(device.firmware, 1, 64)
            && isTimestamp(device.pairedAt)
            && device.status in ['paired', 'unpaired']
            && isInt(device.batteryPct, 0, 100)
            && isTimestamp(device.batteryUpdatedAt)
            && isTimestamp(device.electrodeInstalledAt)
            && isInt(device.electrodeUsedMinutes, 0, 9007199254740991);
        }
        allow read: if isOwner();
        allow create, update: if isValid(request.resource.data) && canWrite(id, [
          'userId', 'serial', 'firmware', 'pairedAt', 'status', 'batteryPct', 'batteryUpdatedAt',
          'electrodeInstalledAt', 'electrodeUsedMinutes'
        ]);
      }

      match /calibrations/{id} {
        function isValid(calibration) {
          return isId(calibration.deviceId)
            && isInt(calibration.thresholdLevel, 1, 100)
            && isTimestamp(calibration.createdAt)
            && calibration.result in ['success', 'aborted'];
        }
        allow read: if isOwner();
        allow create, update: if isValid(request.resource.data)
          && canWrite(id, ['deviceId', 'thresholdLevel', 'createdAt', 'result']);
      }

      match /therapySettings/{id} {
        function isValid(settings) {
          return isId(settings.deviceId)
            && settings.pattern in ['standard', 'pulse', 'modulated']
            && settings.sleepMode in ['off', 'low', 'none']
            && settings.sessionMinutes in [30, 60]
            && isInt(settings.gapMinutes, 30, 120)
            && isTimeHHmm(settings.nightStart)
            && isTimeHHmm(settings.nightEnd)
            && settings.nightStart != settings.nightEnd
            && isInt(settings.intensityOffset, -10, 10)
            && settings.weatherAdjust is bool
            && (settings.weatherAppliedAt == null || isTimestamp(settings.weatherAppliedAt))
            && (settings.offsetBeforeWeather == null || isInt(settings.offsetBeforeWeather, -10, 10))
            && settings.syncedToDevice is bool;
        }
        allow read: if isOwner();
        allow create, update: if isValid(request.resource.data) && canWrite(id, [
          'deviceId', 'pattern', 'sleepMode', 'sessionMinutes', 'gapMinutes', 'nightStart',
          'nightEnd', 'intensityOffset', 'weatherAdjust', 'weatherAppliedAt',
          'offsetBeforeWeather', 'syncedToDevice'
        ]);
      }

      match /therapySessions/{id} {
        function isValid(session) {
          return isId(session.deviceId)
            && isTimestamp(session.startedAt)
            && (session.endedAt == null || isTimestamp(session.endedAt))
            && isInt(session.plannedMinutes, 0, 1440)
            && isInt(session.actualMinutes, 0, 1440)
            && isInt(session.meanLevel, 1, 100)
            && session.endReason
              in [null, 'completed', 'user_stop', 'low_battery', 'electrode_off', 'disconnected']
            && session.source in ['app', 'device']
            && isInt(session.utcOffsetMinutes, -720, 840);
        }
        allow read: if isOwner();
        allow create, update: if isValid(request.resource.data) && canWrite(id, [
          'deviceId', 'startedAt', 'endedAt', 'plannedMinutes', 'actualMinutes', 'meanLevel',
          'endReason', 'source', 'utcOffsetMinutes'
        ]);
      }

      match /sleepNights/{id} {
        function isValid(night) {
          return isId(night.deviceId)
            && isLocalDate(night.nightOf)
            && isInt(night.totalSleepMin, 0, 1440)
            && isInt(night.efficiencyPct, 0, 100)
            && isInt(night.latencyMin, 0, 1440)
            && isInt(night.wasoMin, 0, 1440)
            && isInt(night.awakenings, 0, 10000)
            && isInt(night.legMovements, 0, 10000)
            && isInt(night.positionChanges, 0, 10000)
            && isInt(night.outOfBedMin, 0, 1440);
        }
        allow read: if isOwner();
        allow create, update: if isValid(request.resource.data) && canWrite(id, [
          'deviceId', 'nightOf', 'totalSleepMin', 'efficiencyPct', 'latencyMin', 'wasoMin',
          'awakenings', 'legMovements', 'positionChanges', 'outOfBedMin'
        ]);
      }

      match /severityEntries/{id} {
        function isValid(entry) {
          return isId(entry.userId)
            && isLocalDate(entry.date)
            && isInt(entry.pain, 0, 10)
            && isInt(entry.fatigue, 0, 10)
            && isInt(entry.sleep, 0, 10)
            && isInt(entry.activity, 0, 10)
            && isInt(entry.mood, 0, 10)
            && isInt(entry.total, 0, 10)
            && isLabelList(entry.triggerTags)
            && isText(entry.note, 0, 500);
        }
        allow read: if isOwner();
        allow create, update: if isValid(request.resource.data)
          && canWrite(id, [
            'userId', 'date', 'pain', 'fatigue', 'sleep', 'activity', 'mood', 'total',
            'triggerTags', 'note'
          ])
          && !isDeletedAfter(id, request.resource.data.updatedAt);
        allow delete: if canDelete(id);
      }

      match /triggerTags/{id} {
        function isValid(tag) {
          return isId(tag.userId) && isText(tag.label, 1, 30);
        }
        allow read: if isOwner();
        allow create, update: if isValid(request.resource.data)
          && canWrite(id, ['userId', 'label'])
          && !isDeletedAfter(id, request.resource.data.updatedAt);
        allow delete: if canDelete(id);
      }

      match /weatherSnapshots/{id} {
        function isValid(snapshot) {
          return isId(snapshot.userId)
            && isTimestamp(snapshot.observedAt)
            && isInt(snapshot.utcOffsetMinutes, -720, 840)
            && isNullOrNumber(snapshot.tempC, -100, 70)
            && (snapshot.humidityPct == null || isInt(snapshot.humidityPct, 0, 100))
            && isNullOrNumber(snapshot.pressureHpa, 800, 1100)
            && isNullOrNumber(snapshot.pressureChange24h, -200, 200);
        }
        allow read: if isOwner();
        allow create, update: if isValid(request.resource.data) && canWrite(id, [
          'userId', 'observedAt', 'utcOffsetMinutes', 'tempC', 'humidityPct', 'pressureHpa',
          'pressureChange24h'
        ]);
      }

      match /deletions/{id} {
        function isValid(deletion) {
          return (deletion.table == 'severityEntries' && isLocalDate(deletion.date))
            || (deletion.table == 'triggerTags' && deletion.date == null);
        }
        allow read: if isOwner();
        allow create, update: if isValid(request.resource.data) && canWrite(id, ['table', 'date']);
      }
    }

    function isInt(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isNullOrNumber(value, min, max) {
      return value == null || (value is number && value >= min && value <= max);
    }

    function isTimestamp(value) {
      return isInt(value, 0, 253402300799999);
    }

    // A pattern counts code points, as the schemas do.
    function isText(value, minLength, maxLength) {
      return value.matches('(?s).{' + string(minLength) + ',' + string(maxLength) + '}');
    }

    // Rules have no loops, so the labels are joined by a separator that no label can contain.
    function isLabelList(value) {
      let separator = '<separatorThatIsLongerThanAnyLabel>';
      let text = value.join(separator);
      return value == [] || (value.size() <= 50
        && text.split(separator) == value
        && (text + separator).matches('(?s)(.{1,30}' + separator + ')+'));
    }

    function isId(value) {
      return value.matches('[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}');
    }

    function isLocalDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isTimeHHmm(value) {
      return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }
  }
}
