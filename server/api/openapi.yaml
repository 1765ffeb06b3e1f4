openapi: 3.0.3
info:
  title: Thirdrow API
  version: 1.0.0
  description: |
    Clients read through `GET /sync` and write through the other routes. A write's rows are stored
    before it responds. Strings in a JSON body are trimmed before their length is checked. In a PATCH,
    an absent field is unchanged and null clears it.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      summary: Reports that the process is up.
      security: []
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Status' } } }
        default: { $ref: '#/components/responses/Failure' }

  /readyz:
    get:
      operationId: getReadiness
      tags: [health]
      summary: Reports that PostgreSQL answers.
      security: []
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Status' } } }
        default: { $ref: '#/components/responses/Failure' }

  /auth/code:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Emails a 6-digit code. The response is the same for known and unknown addresses.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RequestSignInCodeInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Exchanges a code for a token, and creates the user on first sign-in.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VerifySignInCodeInput' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/SignInResult' } } }
        default: { $ref: '#/components/responses/Failure' }

  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revokes the caller's token, with its device and acknowledgments.
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /me:
    patch:
      operationId: updateAccount
      tags: [accounts]
      summary: Changes the given fields, and recomputes departAt of the caller's future drives.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateAccountInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      tags: [accounts]
      summary: Leaves every circle and erases the account.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /sync:
    get:
      operationId: getChanges
      tags: [sync]
      summary: Returns one page of what changed after the cursor.
      parameters:
        - { name: since, in: query, schema: { type: string, maxLength: 4096 } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/SyncPage' } } }
        default: { $ref: '#/components/responses/Failure' }

  /circles:
    post:
      operationId: createCircle
      tags: [circles]
      summary: Creates a circle with the caller as its organizer.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateCircleInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /circles/join:
    post:
      operationId: joinCircle
      tags: [circles]
      summary: Joins by invite code. Joining a circle twice succeeds.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/JoinCircleInput' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/JoinCircleResult' } } }
        default: { $ref: '#/components/responses/Failure' }

  /circles/{id}:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    patch:
      operationId: renameCircle
      tags: [circles]
      summary: Organizer only.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RenameCircleInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /circles/{id}/invite-code:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: rotateInviteCode
      tags: [circles]
      summary: Replaces the invite code. Organizer only.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /circles/{id}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/IdPath'
      - $ref: '#/components/parameters/UserIdPath'
    delete:
      operationId: removeMember
      tags: [circles]
      summary: Removes a member, or leaves when userId is the caller.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /circles/{id}/kids:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: createKid
      tags: [kids]
      summary: Adds a kid. The caller is always a guardian.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateKidInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /kids/{id}:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    patch:
      operationId: updateKid
      tags: [kids]
      summary: Guardians only. An added guardian also guards the kid's copies in that guardian's circles.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateKidInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteKid
      tags: [kids]
      summary: Removes the kid with their rides and feeds. Guardians only.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /circles/{id}/stand-in-drivers:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: createStandInDriver
      tags: [standInDrivers]
      summary: Adds a driver who has no account.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateStandInDriverInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /stand-in-drivers/{id}:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    patch:
      operationId: updateStandInDriver
      tags: [standInDrivers]
      summary: Changes the name or phone.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateStandInDriverInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteStandInDriver
      tags: [standInDrivers]
      summary: Removes the stand-in and reopens their future drives.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /stand-in-drivers/{id}/link:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: regenerateStandInLink
      tags: [standInDrivers]
      summary: Replaces the private link.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /stand-in-notices/{id}:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    delete:
      operationId: dismissStandInNotice
      tags: [standInDrivers]
      summary: Marks a notice that is the caller's, or is shared with the caller, as handled.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /circles/{id}/events:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: createEvent
      tags: [events]
      summary: Creates an event or, with recurrenceRule, a series whose first event has the given id.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateEventInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /events/{id}:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    patch:
      operationId: updateEvent
      tags: [events]
      summary: Changes the given fields. A change that only adds or removes the caller's own kids needs no edit permission.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - { name: applyTo, in: query, description: Absent means this., schema: { $ref: '#/components/schemas/ApplyTo' } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateEventInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteEvent
      tags: [events]
      summary: Deletes the event with its drives.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - { name: applyTo, in: query, description: Absent means this., schema: { $ref: '#/components/schemas/ApplyTo' } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /events/{id}/drive-slots:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: createDriveSlot
      tags: [drives]
      summary: Adds an empty car to one direction.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateDriveSlotInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /events/{id}/directions/{direction}:
    parameters:
      - $ref: '#/components/parameters/IdPath'
      - $ref: '#/components/parameters/DirectionPath'
    put:
      operationId: setRideNeeded
      tags: [drives]
      summary: False deletes the direction's cars. True creates them again.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - { name: applyTo, in: query, description: Absent means this., schema: { $ref: '#/components/schemas/ApplyTo' } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SetRideNeededInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /events/{id}/directions/{direction}/rides/{kidId}:
    parameters:
      - $ref: '#/components/parameters/IdPath'
      - $ref: '#/components/parameters/DirectionPath'
      - $ref: '#/components/parameters/KidIdPath'
    put:
      operationId: setRide
      tags: [drives]
      summary: States which car, if any, a kid rides in for one direction.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SetRideInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /drive-slots/{id}:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    patch:
      operationId: updateDriveSlot
      tags: [drives]
      summary: Changes the seats.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateDriveSlotInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteDriveSlot
      tags: [drives]
      summary: Removes a car, unless it is the last of its direction. Its riders then need a ride.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /drive-slots/{id}/take:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: takeDriveSlot
      tags: [drives]
      summary: Makes the caller the confirmed driver. 409 already_covered if someone else holds the drive.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: false
        content: { application/json: { schema: { $ref: '#/components/schemas/ExpectedDriveInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /drive-slots/{id}/assign:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: assignDriver
      tags: [drives]
      summary: Sets, replaces or removes the driver. 409 already_covered unless the current driver is expectedDriverId.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AssignDriverInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /drive-slots/{id}/answer:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: answerAssignment
      tags: [drives]
      summary: Confirms the drive or reopens it, as its driver or as whoever assigned its stand-in.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AnswerAssignmentInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /drive-slots/{id}/coverage:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: createCoverageRequest
      tags: [coverage]
      summary: Asks members to take the drive. A drive has at most one pending request.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateCoverageRequestInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /coverage/{id}/accept:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: acceptCoverageRequest
      tags: [coverage]
      summary: The first acceptor becomes the driver. Others get 409 already_covered.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: false
        content: { application/json: { schema: { $ref: '#/components/schemas/ExpectedDriveInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /coverage/{id}/decline:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: declineCoverageRequest
      tags: [coverage]
      summary: Records that the caller cannot drive.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /coverage/{id}/withdraw:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: withdrawCoverageRequest
      tags: [coverage]
      summary: Ends the caller's request.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /circles/{id}/rotation-preview:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: previewRotation
      tags: [rotations]
      summary: 'Plans without storing: a new rotation, or a rebalance if the source has one.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PreviewRotationInput' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/RotationPlan' } } }
        default: { $ref: '#/components/responses/Failure' }

  /circles/{id}/rotations:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: createRotation
      tags: [rotations]
      summary: Shares the open future drives of a series or a feed.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateRotationInput' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/RotationPlan' } } }
        default: { $ref: '#/components/responses/Failure' }

  /rotations/{id}/rebalance:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: rebalanceRotation
      tags: [rotations]
      summary: Plans the rotation's own and the open drives again. Hand-made assignments stay.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RebalanceRotationInput' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/RotationPlan' } } }
        default: { $ref: '#/components/responses/Failure' }

  /rotations/{id}/confirm:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: confirmRotationDrives
      tags: [rotations]
      summary: Confirms the unexpired drives of the caller, or of a stand-in whom the caller assigned.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ConfirmRotationDrivesInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /rotations/{id}:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    delete:
      operationId: deleteRotation
      tags: [rotations]
      summary: Stops the rotation. Its assignments stay.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /me/device:
    put:
      operationId: registerDevice
      tags: [notifications]
      summary: Stores the push token of the signed-in device.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RegisterDeviceInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /me/reminder-acknowledgments:
    put:
      operationId: replaceReminderAcknowledgments
      tags: [notifications]
      summary: Replaces the set of reminders that this device will fire itself.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReplaceReminderAcknowledgmentsInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [notifications]
      summary: Sets readAt on the caller's given notifications.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MarkNotificationsReadInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /circles/{id}/feeds:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: createFeed
      tags: [feeds]
      summary: Adds a link, and a job imports it. A URL that the circle has adds the kids to that feed.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateFeedInput' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/FeedResult' } } }
        default: { $ref: '#/components/responses/Failure' }

  /circles/{id}/feed-uploads:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: uploadFeed
      tags: [feeds]
      summary: Imports a file before responding. The id of an uploaded feed updates that feed.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/UploadFeedInput' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/FeedResult' } } }
        default: { $ref: '#/components/responses/Failure' }

  /feeds/{id}:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    patch:
      operationId: updateFeed
      tags: [feeds]
      summary: Changes the name, kids, color or link. A job imports a new link. A change that only adds or removes the caller's own kids needs no edit permission.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateFeedInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteFeed
      tags: [feeds]
      summary: Deletes the feed.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - { name: keepEvents, in: query, description: Absent means true., schema: { type: boolean } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /feeds/{id}/refresh:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: refreshFeed
      tags: [feeds]
      summary: Enqueues a new fetch.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /circles/{id}/teams:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: createTeam
      tags: [signups]
      summary: Creates a team that the caller owns.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateTeamInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /teams/{id}/sheets:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: createSheet
      tags: [signups]
      summary: Creates a draft sheet.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateSheetInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /sheets/{id}:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    patch:
      operationId: updateSheet
      tags: [signups]
      summary: Changes the given fields and slots. Slots that are not named stay.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateSheetInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteSheet
      tags: [signups]
      summary: Deletes the sheet with its claims.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /sheets/{id}/season-import:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: importSeason
      tags: [signups]
      summary: Adds a slot for each game date that has none.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ImportSeasonInput' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportSeasonResult' } } }
        default: { $ref: '#/components/responses/Failure' }

  /sheets/{id}/publish:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: publishSheet
      tags: [signups]
      summary: Opens the sheet to claims.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/PortalLink' } } }
        default: { $ref: '#/components/responses/Failure' }

  /sheets/{id}/link:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: regeneratePortalLink
      tags: [signups]
      summary: Replaces the portal link.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/PortalLink' } } }
        default: { $ref: '#/components/responses/Failure' }

  /sheets/{id}/close:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: closeSheet
      tags: [signups]
      summary: Makes the sheet read-only, with its claims kept.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /signup-slots/{id}/claims:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: createClaim
      tags: [signups]
      summary: Claims for the caller or for someone else. 409 slot_full.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateClaimInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /claims/{id}:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    delete:
      operationId: deleteClaim
      tags: [signups]
      summary: Releases a claim.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /packing-lists:
    post:
      operationId: createPackingList
      tags: [packing]
      summary: Creates a list or a template.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreatePackingListInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /packing-lists/{id}:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    patch:
      operationId: updatePackingList
      tags: [packing]
      summary: Renames or reorders.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdatePackingListInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deletePackingList
      tags: [packing]
      summary: Deletes the list with its items.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /packing-lists/{id}/uncheck:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: uncheckPackingList
      tags: [packing]
      summary: Unchecks every item.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /packing-lists/{id}/items:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    post:
      operationId: createPackingItem
      tags: [packing]
      summary: Appends an item.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PackingItemInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /packing-items/{id}:
    parameters:
      - $ref: '#/components/parameters/IdPath'
    patch:
      operationId: updatePackingItem
      tags: [packing]
      summary: Changes the given fields.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdatePackingItemInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deletePackingItem
      tags: [packing]
      summary: Removes the item.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /forecast:
    get:
      operationId: getForecast
      tags: [forecast]
      summary: Returns the stored forecast, or 404 forecast_unavailable.
      parameters:
        - { name: date, in: query, required: true, schema: { type: string, format: date } }
        - { name: lat, in: query, required: true, schema: { type: number, format: double, minimum: -90, maximum: 90 } }
        - { name: lng, in: query, required: true, schema: { type: number, format: double, minimum: -180, maximum: 180 } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Forecast' } } }
        default: { $ref: '#/components/responses/Failure' }

  /join/{code}:
    parameters:
      - $ref: '#/components/parameters/CodePath'
    get:
      operationId: getInvitationPage
      tags: [pages]
      summary: Shows an invite code and opens the app.
      security: []
      responses:
        default: { $ref: '#/components/responses/Page' }

  /portal/{token}:
    parameters:
      - $ref: '#/components/parameters/TokenPath'
    get:
      operationId: getPortalPage
      tags: [pages]
      summary: Shows a signup sheet to guests.
      security: []
      responses:
        default: { $ref: '#/components/responses/Page' }

  /portal/{token}/claim:
    parameters:
      - $ref: '#/components/parameters/TokenPath'
    get:
      operationId: reopenGuestClaim
      tags: [pages]
      summary: Leads from the address of a refused form back to its page.
      security: []
      responses:
        '303': { description: Redirects to the page. }
        default: { $ref: '#/components/responses/Page' }
    post:
      operationId: claimAsGuest
      tags: [pages]
      summary: Claims a slot for this browser. 409 "Slot just filled".
      security: []
      requestBody:
        required: true
        content: { application/x-www-form-urlencoded: { schema: { $ref: '#/components/schemas/GuestClaimForm' } } }
      responses:
        '303': { description: Stored. Redirects to the page. }
        default: { $ref: '#/components/responses/Page' }

  /portal/{token}/release:
    parameters:
      - $ref: '#/components/parameters/TokenPath'
    get:
      operationId: reopenGuestRelease
      tags: [pages]
      summary: Leads from the address of a refused form back to its page.
      security: []
      responses:
        '303': { description: Redirects to the page. }
        default: { $ref: '#/components/responses/Page' }
    post:
      operationId: releaseAsGuest
      tags: [pages]
      summary: Releases a claim that this browser made.
      security: []
      requestBody:
        required: true
        content: { application/x-www-form-urlencoded: { schema: { $ref: '#/components/schemas/GuestReleaseForm' } } }
      responses:
        '303': { description: Stored. Redirects to the page. }
        default: { $ref: '#/components/responses/Page' }

  /portal/{token}/calendar.ics:
    parameters:
      - $ref: '#/components/parameters/TokenPath'
    get:
      operationId: getGuestCalendar
      tags: [pages]
      summary: Returns this browser's claims, with alarms.
      security: []
      responses:
        '200':
          description: An iCalendar file.
          content: { text/calendar: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Page' }

  /drives/{token}:
    parameters:
      - $ref: '#/components/parameters/TokenPath'
    get:
      operationId: getStandInPage
      tags: [pages]
      summary: Shows a stand-in's upcoming drives.
      security: []
      responses:
        default: { $ref: '#/components/responses/Page' }

  /drives/{token}/answer:
    parameters:
      - $ref: '#/components/parameters/TokenPath'
    get:
      operationId: reopenStandInAnswer
      tags: [pages]
      summary: Leads from the address of a refused form back to its page.
      security: []
      responses:
        '303': { description: Redirects to the page. }
        default: { $ref: '#/components/responses/Page' }
    post:
      operationId: answerAsStandIn
      tags: [pages]
      summary: Confirms or reopens a stand-in's drive.
      security: []
      requestBody:
        required: true
        content: { application/x-www-form-urlencoded: { schema: { $ref: '#/components/schemas/StandInAnswerForm' } } }
      responses:
        '303': { description: Stored. Redirects to the page. }
        default: { $ref: '#/components/responses/Page' }

  /drives/{token}/calendar.ics:
    parameters:
      - $ref: '#/components/parameters/TokenPath'
    get:
      operationId: getStandInCalendar
      tags: [pages]
      summary: Returns a stand-in's upcoming drives, with alarms.
      security: []
      responses:
        '200':
          description: An iCalendar file.
          content: { text/calendar: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Page' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    IdPath: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    UserIdPath: { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
    KidIdPath: { name: kidId, in: path, required: true, schema: { type: string, format: uuid } }
    DirectionPath: { name: direction, in: path, required: true, schema: { $ref: '#/components/schemas/Direction' } }
    TokenPath: { name: token, in: path, required: true, schema: { type: string } }
    CodePath: { name: code, in: path, required: true, schema: { type: string } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeat of the same request with the same key gets the first response, a rejection included.
      schema: { type: string, maxLength: 200, pattern: '^[ -~]*$' }

  responses:
    Failure:
      description: The request was refused or failed. A resource that the caller cannot read is 404.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    Page:
      description: A page, which also explains a refusal.
      content: { text/html: { schema: { type: string } } }

  schemas:
    Name: { type: string, minLength: 1, maxLength: 40, description: 'A circle''s, person''s or kid''s name.' }
    Title: { type: string, minLength: 1, maxLength: 200, description: 'A title, label or packing item.' }
    Note: { type: string, maxLength: 200 }
    LongNote: { type: string, maxLength: 1000 }
    LocationText: { type: string, maxLength: 500 }
    Email: { type: string, minLength: 3, maxLength: 320 }
    TimeZone: { type: string, minLength: 1, maxLength: 64, description: 'An IANA name.' }
    Weekday: { type: integer, minimum: 1, maximum: 7, description: '1 is Monday.' }
    Seats: { type: integer, minimum: 1, maximum: 8, description: 'Excludes the driver.' }
    Quantity: { type: integer, minimum: 1, maximum: 20 }
    LeadBufferMinutes: { type: integer, minimum: 0, maximum: 180 }
    ArrivalOffsetMinutes: { type: integer, minimum: 0, maximum: 240 }
    FeedUrl: { type: string, minLength: 1, maxLength: 2000 }
    MemberRole: { type: string, enum: [organizer, member] }
    EventType: { type: string, enum: [practice, game, school, other] }
    EventSetting: { type: string, enum: [indoor, outdoor, unknown] }
    Direction: { type: string, enum: [to, from] }
    ApplyTo: { type: string, enum: [this, future] }
    DriveState: { type: string, enum: [open, assigned, covering], description: 'covering: the drive has a driver and a pending coverage request.' }
    CoverageState: { type: string, enum: [pending, covered, withdrawn] }
    SheetState: { type: string, enum: [draft, published, finished] }
    NotificationKind: { type: string, enum: [drive_reminder, duty_reminder, needs_driver, coverage_requested, coverage_accepted, driver_changed, schedule_changed, member_joined, weekly_overview] }
    NotificationTarget: { type: string, enum: [hub, event, sheet, circle, week_recap], description: 'The screen that a tap opens.' }
    DevicePlatform: { type: string, enum: [ios, android] }
    EntityType: { type: string, enum: [circles, members, kids, standInDrivers, standInNotices, series, events, driveSlots, coverageRequests, rotations, scheduleFeeds, teams, signupSheets, signupSlots, claims, users, notifications, packingLists, packingItems] }
    Color: { type: string, pattern: '^#[0-9A-Fa-f]{6}$' }
    NotifyPrefs:
      type: object
      description: Maps a NotificationKind to whether it is on. An absent kind is on. A PATCH merges.
      maxProperties: 9
      additionalProperties: { type: boolean }

    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: 'Stable, for programs.' }
        message: { type: string, description: 'For users.' }
        details: { type: string, description: 'Names the parameter and its value.' }

    Status:
      type: object
      required: [status]
      properties:
        status: { type: string }

    SyncPage:
      type: object
      required: [cursor, hasMore, scopes]
      properties:
        cursor: { type: string }
        hasMore: { type: boolean }
        scopes: { type: array, items: { $ref: '#/components/schemas/SyncScope' }, description: 'Every readable scope. The client purges the others.' }

    SyncScope:
      type: object
      required: [id, isSnapshot, changes, deletions]
      properties:
        id: { type: string, format: uuid }
        isSnapshot: { type: boolean, description: 'The client drops what it holds of this scope.' }
        changes: { $ref: '#/components/schemas/SyncChanges' }
        deletions: { type: array, items: { $ref: '#/components/schemas/Tombstone' } }

    Tombstone:
      type: object
      required: [entityType, id]
      properties:
        entityType: { $ref: '#/components/schemas/EntityType' }
        id: { type: string, format: uuid }

    SyncChanges:
      type: object
      properties:
        circles: { type: array, items: { $ref: '#/components/schemas/Circle' } }
        members: { type: array, items: { $ref: '#/components/schemas/Member' } }
        kids: { type: array, items: { $ref: '#/components/schemas/Kid' } }
        standInDrivers: { type: array, items: { $ref: '#/components/schemas/StandInDriver' } }
        standInNotices: { type: array, items: { $ref: '#/components/schemas/StandInNotice' } }
        series: { type: array, items: { $ref: '#/components/schemas/Series' } }
        events: { type: array, items: { $ref: '#/components/schemas/Event' } }
        driveSlots: { type: array, items: { $ref: '#/components/schemas/DriveSlot' } }
        coverageRequests: { type: array, items: { $ref: '#/components/schemas/CoverageRequest' } }
        rotations: { type: array, items: { $ref: '#/components/schemas/Rotation' } }
        scheduleFeeds: { type: array, items: { $ref: '#/components/schemas/ScheduleFeed' } }
        teams: { type: array, items: { $ref: '#/components/schemas/Team' } }
        signupSheets: { type: array, items: { $ref: '#/components/schemas/SignupSheet' } }
        signupSlots: { type: array, items: { $ref: '#/components/schemas/SignupSlot' } }
        claims: { type: array, items: { $ref: '#/components/schemas/Claim' } }
        users: { type: array, items: { $ref: '#/components/schemas/User' } }
        notifications: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        packingLists: { type: array, items: { $ref: '#/components/schemas/PackingList' } }
        packingItems: { type: array, items: { $ref: '#/components/schemas/PackingItem' } }

    User:
      type: object
      additionalProperties: false
      required: [id, email, displayName, phone, timeZone, homeAddress, homeLat, homeLng, leadBufferMin, notifyPrefs, uses24HourClock, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string, description: 'Empty until the user has given a name.' }
        phone: { type: string, nullable: true }
        timeZone: { type: string }
        homeAddress: { type: string, nullable: true }
        homeLat: { type: number, format: double, nullable: true }
        homeLng: { type: number, format: double, nullable: true }
        leadBufferMin: { type: integer }
        notifyPrefs: { $ref: '#/components/schemas/NotifyPrefs' }
        uses24HourClock: { type: boolean }
        createdAt: { type: string, format: date-time }

    Circle:
      type: object
      additionalProperties: false
      required: [id, name, inviteCode, inviteUrl, ownerId, timeZone]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        inviteCode: { type: string }
        inviteUrl: { type: string }
        ownerId: { type: string, format: uuid }
        timeZone: { type: string }

    Member:
      type: object
      additionalProperties: false
      required: [id, circleId, userId, role, joinedAt, displayName, phone]
      properties:
        id: { type: string, format: uuid }
        circleId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/MemberRole' }
        joinedAt: { type: string, format: date-time }
        displayName: { type: string }
        phone: { type: string, nullable: true }

    Kid:
      type: object
      additionalProperties: false
      required: [id, circleId, profileId, name, color, guardianUserIds, driverNotes]
      properties:
        id: { type: string, format: uuid }
        circleId: { type: string, format: uuid }
        profileId: { type: string, format: uuid, description: 'Shared by the copies of one kid in several circles.' }
        name: { type: string }
        color: { type: string }
        guardianUserIds: { type: array, items: { type: string, format: uuid } }
        driverNotes: { type: string }

    StandInDriver:
      type: object
      additionalProperties: false
      required: [id, circleId, name, phone, linkUrl]
      properties:
        id: { type: string, format: uuid }
        circleId: { type: string, format: uuid }
        name: { type: string }
        phone: { type: string }
        linkUrl: { type: string }

    StandInNotice:
      type: object
      additionalProperties: false
      required: [id, circleId, standInDriverId, userId, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        circleId: { type: string, format: uuid }
        standInDriverId: { type: string, format: uuid }
        userId: { type: string, format: uuid, description: 'The member who should send the text.' }
        text: { type: string, description: 'Excludes the link, which can change.' }
        createdAt: { type: string, format: date-time }
        sharedWithUserIds: { type: array, items: { type: string, format: uuid }, description: 'The other members who made its changes, and can send the text too.' }
        dueAt: { type: string, format: date-time, nullable: true, description: 'The earliest time, old or new, of its drives. Absent or null if unknown.' }
        expiresAt: { type: string, format: date-time, nullable: true, description: 'When its last drive is over. Absent or null if unknown.' }

    DateRange:
      type: object
      required: [from, to]
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date, description: 'Inclusive.' }

    RecurrenceRule:
      type: object
      required: [weekdays, until]
      properties:
        weekdays: { type: array, items: { $ref: '#/components/schemas/Weekday' }, minItems: 1, maxItems: 7, uniqueItems: true }
        until: { type: string, format: date, description: 'Inclusive.' }
        intervalWeeks: { type: integer, minimum: 1, maximum: 2 }
        skippedRanges: { type: array, items: { $ref: '#/components/schemas/DateRange' }, maxItems: 50 }

    Series:
      type: object
      additionalProperties: false
      required: [id, circleId, rule, startDate, startTime, durationMin, timeZone]
      properties:
        id: { type: string, format: uuid }
        circleId: { type: string, format: uuid }
        rule: { $ref: '#/components/schemas/RecurrenceRule' }
        startDate: { type: string, format: date }
        startTime: { type: string, description: 'Wall-clock HH:MM in timeZone.' }
        durationMin: { type: integer }
        timeZone: { type: string }

    Event:
      type: object
      additionalProperties: false
      required: [id, circleId, createdByUserId, title, type, sport, setting, kidIds, start, end, timeZone, utcOffsetMinutes, allDay, isTimeTbd, isEndEstimated, locationText, lat, lng, arrivalOffsetMinutes, travelDurationMinutes, noRideDirections, notRidingKidIds, cancelled, seriesId, feedId, externalUid, teamId, editedFields]
      properties:
        id: { type: string, format: uuid }
        circleId: { type: string, format: uuid }
        createdByUserId: { type: string, format: uuid }
        title: { type: string }
        type: { $ref: '#/components/schemas/EventType' }
        sport: { type: string, nullable: true }
        setting: { $ref: '#/components/schemas/EventSetting' }
        kidIds: { type: array, items: { type: string, format: uuid } }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        timeZone: { type: string }
        utcOffsetMinutes: { type: integer, description: 'The offset of timeZone at start, positive east of UTC.' }
        allDay: { type: boolean, description: 'start and the exclusive end are midnights in timeZone.' }
        isTimeTbd: { type: boolean, description: 'Only the date of start is known.' }
        isEndEstimated: { type: boolean }
        locationText: { type: string }
        lat: { type: number, format: double, nullable: true }
        lng: { type: number, format: double, nullable: true }
        arrivalOffsetMinutes: { type: integer }
        travelDurationMinutes: { type: integer, nullable: true }
        noRideDirections: { type: array, items: { $ref: '#/components/schemas/Direction' } }
        notRidingKidIds: { $ref: '#/components/schemas/KidIdsByDirection' }
        editedFields: { type: array, items: { type: string }, description: 'The fields that a user changed on this event alone. On a feed event, they stay editable.' }
        cancelled: { type: boolean }
        seriesId: { type: string, format: uuid, nullable: true }
        feedId: { type: string, format: uuid, nullable: true }
        externalUid: { type: string, nullable: true }
        teamId: { type: string, format: uuid, nullable: true }

    KidIdsByDirection:
      type: object
      required: [to, from]
      properties:
        to: { type: array, items: { type: string, format: uuid } }
        from: { type: array, items: { type: string, format: uuid } }

    DriveSlot:
      type: object
      additionalProperties: false
      required: [id, circleId, eventId, direction, position, seats, riderKidIds, state, driverUserId, standInDriverId, assignedByUserId, isConfirmed, rotationId, departAt, travelMinutes, isTravelFallback]
      properties:
        id: { type: string, format: uuid }
        circleId: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        direction: { $ref: '#/components/schemas/Direction' }
        position: { type: integer, description: 'Orders the cars of one direction.' }
        seats: { type: integer }
        riderKidIds: { type: array, items: { type: string, format: uuid } }
        state: { $ref: '#/components/schemas/DriveState' }
        driverUserId: { type: string, format: uuid, nullable: true }
        standInDriverId: { type: string, format: uuid, nullable: true }
        assignedByUserId: { type: string, format: uuid, nullable: true }
        isConfirmed: { type: boolean }
        rotationId: { type: string, format: uuid, nullable: true }
        departAt: { type: string, format: date-time }
        travelMinutes: { type: integer }
        isTravelFallback: { type: boolean, description: 'travelMinutes is the 20-minute guess.' }

    CoverageRequest:
      type: object
      additionalProperties: false
      required: [id, circleId, driveSlotId, fromUserId, note, targetUserIds, declinedUserIds, state, acceptedBy, createdAt]
      properties:
        id: { type: string, format: uuid }
        circleId: { type: string, format: uuid }
        driveSlotId: { type: string, format: uuid }
        fromUserId: { type: string, format: uuid }
        note: { type: string }
        targetUserIds: { type: array, items: { type: string, format: uuid }, description: 'Everyone who was asked.' }
        declinedUserIds: { type: array, items: { type: string, format: uuid } }
        state: { $ref: '#/components/schemas/CoverageState' }
        acceptedBy: { type: string, format: uuid, nullable: true }
        createdAt: { type: string, format: date-time }

    RotationDriver:
      type: object
      properties:
        userId: { type: string, format: uuid }
        standInDriverId: { type: string, format: uuid }
        weekdays: { type: array, items: { $ref: '#/components/schemas/Weekday' }, minItems: 1, maxItems: 7, uniqueItems: true, description: 'Absent means every day.' }
        directions: { type: array, items: { $ref: '#/components/schemas/Direction' }, minItems: 1, maxItems: 2, description: 'Absent means both.' }

    Rotation:
      type: object
      additionalProperties: false
      required: [id, circleId, createdByUserId, seriesId, feedId, drivers]
      properties:
        id: { type: string, format: uuid }
        circleId: { type: string, format: uuid }
        createdByUserId: { type: string, format: uuid }
        seriesId: { type: string, format: uuid, nullable: true }
        feedId: { type: string, format: uuid, nullable: true }
        drivers: { type: array, items: { $ref: '#/components/schemas/RotationDriver' } }

    ScheduleFeed:
      type: object
      additionalProperties: false
      required: [id, circleId, createdByUserId, name, host, fileName, kidIds, color, isSyncing, lastSyncAt, lastError, failingSince, gameCount, practiceCount, otherCount, skippedCount]
      properties:
        id: { type: string, format: uuid }
        circleId: { type: string, format: uuid }
        createdByUserId: { type: string, format: uuid }
        name: { type: string }
        host: { type: string, nullable: true, description: 'Null for an uploaded file.' }
        fileName: { type: string, nullable: true, description: 'That of the latest upload. Null for a link.' }
        kidIds: { type: array, items: { type: string, format: uuid } }
        color: { type: string }
        isSyncing: { type: boolean }
        lastSyncAt: { type: string, format: date-time, nullable: true }
        lastError: { type: string, nullable: true }
        failingSince: { type: string, format: date-time, nullable: true }
        gameCount: { type: integer }
        practiceCount: { type: integer }
        otherCount: { type: integer }
        skippedCount: { type: integer }

    Team:
      type: object
      additionalProperties: false
      required: [id, circleId, name, ownerUserId]
      properties:
        id: { type: string, format: uuid }
        circleId: { type: string, format: uuid }
        name: { type: string }
        ownerUserId: { type: string, format: uuid }

    SignupSheet:
      type: object
      additionalProperties: false
      required: [id, circleId, teamId, title, note, state, portalToken, portalUrl, createdAt]
      properties:
        id: { type: string, format: uuid }
        circleId: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
        title: { type: string }
        note: { type: string }
        state: { $ref: '#/components/schemas/SheetState' }
        portalToken: { type: string }
        portalUrl: { type: string, description: 'Shows the sheet once it is published.' }
        createdAt: { type: string, format: date-time }

    SignupSlot:
      type: object
      additionalProperties: false
      required: [id, circleId, sheetId, date, label, needed, position, eventId, cancelled]
      properties:
        id: { type: string, format: uuid }
        circleId: { type: string, format: uuid }
        sheetId: { type: string, format: uuid }
        date: { type: string, format: date }
        label: { type: string }
        needed: { type: integer }
        position: { type: integer, description: 'Orders the slots of one date.' }
        eventId: { type: string, format: uuid, nullable: true }
        cancelled: { type: boolean }

    Claim:
      type: object
      additionalProperties: false
      required: [id, circleId, slotId, claimantUserId, guestName, createdAt]
      properties:
        id: { type: string, format: uuid }
        circleId: { type: string, format: uuid }
        slotId: { type: string, format: uuid }
        claimantUserId: { type: string, format: uuid, nullable: true }
        guestName: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }

    Notification:
      type: object
      additionalProperties: false
      required: [id, userId, kind, refId, version, title, body, targetType, targetId, sendAt, expiresAt, sentAt, readAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        refId: { type: string, format: uuid, description: 'The drive slot of a drive_reminder, the signup slot of a duty_reminder, otherwise the row that the message is about.' }
        version: { type: integer }
        title: { type: string }
        body: { type: string }
        targetType: { $ref: '#/components/schemas/NotificationTarget' }
        targetId: { type: string, format: uuid, nullable: true }
        sendAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
        sentAt: { type: string, format: date-time, nullable: true }
        readAt: { type: string, format: date-time, nullable: true }

    Forecast:
      type: object
      required: [date, highC, lowC, precipProb, summary]
      properties:
        date: { type: string, format: date }
        highC: { type: number, format: double }
        lowC: { type: number, format: double }
        precipProb: { type: integer, minimum: 0, maximum: 100 }
        summary: { type: string, maxLength: 200 }

    PackingList:
      type: object
      additionalProperties: false
      required: [id, ownerUserId, eventId, title, isTemplate, forecast, createdAt]
      properties:
        id: { type: string, format: uuid }
        ownerUserId: { type: string, format: uuid }
        eventId: { type: string, format: uuid, nullable: true }
        title: { type: string }
        isTemplate: { type: boolean }
        forecast: { allOf: [{ $ref: '#/components/schemas/Forecast' }], nullable: true }
        createdAt: { type: string, format: date-time }

    PackingItem:
      type: object
      additionalProperties: false
      required: [id, listId, text, reason, checked, position]
      properties:
        id: { type: string, format: uuid }
        listId: { type: string, format: uuid }
        text: { type: string }
        reason: { type: string, nullable: true }
        checked: { type: boolean }
        position: { type: integer }

    RequestSignInCodeInput:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }

    VerifySignInCodeInput:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, minLength: 1, maxLength: 20 }
        timeZone: { $ref: '#/components/schemas/TimeZone' }

    SignInResult:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    UpdateAccountInput:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/Name' }
        phone: { type: string, maxLength: 40, nullable: true }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        homeAddress: { type: string, maxLength: 500, nullable: true }
        homeLat: { type: number, format: double, minimum: -90, maximum: 90, nullable: true }
        homeLng: { type: number, format: double, minimum: -180, maximum: 180, nullable: true }
        leadBufferMin: { $ref: '#/components/schemas/LeadBufferMinutes' }
        notifyPrefs: { $ref: '#/components/schemas/NotifyPrefs' }
        uses24HourClock: { type: boolean, description: 'The clock format of the messages that the server writes.' }

    CreateCircleInput:
      type: object
      required: [id, name, timeZone]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }

    JoinCircleInput:
      type: object
      required: [inviteCode]
      properties:
        inviteCode: { type: string, minLength: 1, maxLength: 2000, description: 'The code in any case, with spaces or dashes, or the whole invitation text.' }

    JoinCircleResult:
      type: object
      required: [circleId]
      properties:
        circleId: { type: string, format: uuid }

    RenameCircleInput:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }

    CreateKidInput:
      type: object
      required: [id, name, color]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
        color: { $ref: '#/components/schemas/Color' }
        driverNotes: { $ref: '#/components/schemas/LongNote' }
        guardianUserIds: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 20, uniqueItems: true }
        sourceKidId: { type: string, format: uuid, description: 'The caller''s kid in another circle, whose profileId the copy shares.' }

    UpdateKidInput:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        color: { $ref: '#/components/schemas/Color' }
        driverNotes: { $ref: '#/components/schemas/LongNote' }
        guardianUserIds: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 20, uniqueItems: true }

    CreateStandInDriverInput:
      type: object
      required: [id, name, phone]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
        phone: { type: string, minLength: 1, maxLength: 40 }

    UpdateStandInDriverInput:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        phone: { type: string, minLength: 1, maxLength: 40 }

    CreateEventInput:
      type: object
      required: [id, title, type, kidIds, start, end, timeZone]
      properties:
        id: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/Title' }
        type: { $ref: '#/components/schemas/EventType' }
        kidIds: { type: array, items: { type: string, format: uuid }, maxItems: 100, uniqueItems: true }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        sport: { type: string, maxLength: 40, nullable: true }
        setting: { $ref: '#/components/schemas/EventSetting' }
        locationText: { $ref: '#/components/schemas/LocationText' }
        lat: { type: number, format: double, minimum: -90, maximum: 90, nullable: true }
        lng: { type: number, format: double, minimum: -180, maximum: 180, nullable: true }
        arrivalOffsetMinutes: { $ref: '#/components/schemas/ArrivalOffsetMinutes' }
        travelDurationMinutes: { type: integer, minimum: 1, maximum: 1440, nullable: true }
        recurrenceRule: { $ref: '#/components/schemas/RecurrenceRule' }

    UpdateEventInput:
      type: object
      properties:
        title: { $ref: '#/components/schemas/Title' }
        type: { $ref: '#/components/schemas/EventType' }
        kidIds: { type: array, items: { type: string, format: uuid }, maxItems: 100, uniqueItems: true }
        expectedKidIds: { type: array, items: { type: string, format: uuid }, maxItems: 100, uniqueItems: true, description: 'The kids that the user saw. Only the difference from this list to kidIds is applied. Absent means the stored list.' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        sport: { type: string, maxLength: 40, nullable: true }
        setting: { $ref: '#/components/schemas/EventSetting' }
        locationText: { $ref: '#/components/schemas/LocationText' }
        lat: { type: number, format: double, minimum: -90, maximum: 90, nullable: true }
        lng: { type: number, format: double, minimum: -180, maximum: 180, nullable: true }
        arrivalOffsetMinutes: { $ref: '#/components/schemas/ArrivalOffsetMinutes' }
        travelDurationMinutes: { type: integer, minimum: 1, maximum: 1440, nullable: true }
        cancelled: { type: boolean }
        recurrenceRule: { allOf: [{ $ref: '#/components/schemas/RecurrenceRule' }], nullable: true, description: 'Makes a single event repeat. With applyTo=future, replaces the rule or, when null, ends the series here.' }

    CreateDriveSlotInput:
      type: object
      required: [id, direction]
      properties:
        id: { type: string, format: uuid }
        direction: { $ref: '#/components/schemas/Direction' }
        seats: { $ref: '#/components/schemas/Seats' }

    UpdateDriveSlotInput:
      type: object
      required: [seats]
      properties:
        seats: { $ref: '#/components/schemas/Seats' }

    SetRideNeededInput:
      type: object
      required: [isRideNeeded]
      properties:
        isRideNeeded: { type: boolean }

    SetRideInput:
      type: object
      required: [driveSlotId]
      properties:
        driveSlotId: { type: string, format: uuid, nullable: true, description: 'Null takes the kid out of every car.' }
        isNotRiding: { type: boolean, description: 'With a null driveSlotId, true means that the kid needs no ride.' }

    AssignDriverInput:
      type: object
      required: [expectedDriverId]
      properties:
        userId: { type: string, format: uuid }
        standInDriverId: { type: string, format: uuid, description: 'With neither this nor userId, the drive reopens.' }
        expectedDriverId: { type: string, format: uuid, nullable: true, description: 'The member or stand-in whom the caller saw as the driver.' }
        expectedArriveAt: { $ref: '#/components/schemas/ExpectedArriveAt' }
        expectedLocationText: { $ref: '#/components/schemas/ExpectedLocationText' }

    ExpectedArriveAt:
      type: string
      format: date-time
      description: The time at the venue that the user saw. If the drive is now on another date, or 30 minutes or more from it, the request does not confirm the drive.

    ExpectedLocationText:
      type: string
      maxLength: 500
      description: The venue that the user saw. If the event is now elsewhere, the request does not confirm the drive.

    ExpectedDriveInput:
      type: object
      properties:
        expectedArriveAt: { $ref: '#/components/schemas/ExpectedArriveAt' }
        expectedLocationText: { $ref: '#/components/schemas/ExpectedLocationText' }

    AnswerAssignmentInput:
      type: object
      required: [isAccepted, expectedDriverId]
      properties:
        isAccepted: { type: boolean }
        expectedDriverId: { type: string, format: uuid }
        expectedArriveAt: { $ref: '#/components/schemas/ExpectedArriveAt' }
        expectedLocationText: { $ref: '#/components/schemas/ExpectedLocationText' }

    CreateCoverageRequestInput:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
        note: { $ref: '#/components/schemas/Note' }
        targetUserIds: { type: array, items: { type: string, format: uuid }, maxItems: 200, uniqueItems: true, description: 'Absent or empty means every other member.' }

    PreviewRotationInput:
      type: object
      required: [drivers]
      properties:
        seriesId: { type: string, format: uuid }
        feedId: { type: string, format: uuid }
        drivers: { type: array, items: { $ref: '#/components/schemas/RotationDriver' }, minItems: 1, maxItems: 50 }
        from: { type: string, format: date-time }

    CreateRotationInput:
      type: object
      required: [id, drivers]
      properties:
        id: { type: string, format: uuid }
        seriesId: { type: string, format: uuid }
        feedId: { type: string, format: uuid }
        drivers: { type: array, items: { $ref: '#/components/schemas/RotationDriver' }, minItems: 1, maxItems: 50 }

    RebalanceRotationInput:
      type: object
      properties:
        drivers: { type: array, items: { $ref: '#/components/schemas/RotationDriver' }, minItems: 1, maxItems: 50 }
        from: { type: string, format: date-time, description: 'Drives before this instant stay. Absent means now.' }

    ConfirmRotationDrivesInput:
      type: object
      properties:
        standInDriverId: { type: string, format: uuid }
        expectedDrives: { type: array, items: { $ref: '#/components/schemas/ExpectedRotationDrive' }, maxItems: 4000, description: 'The drives that the user saw. No other drive is confirmed. Absent means all.' }

    ExpectedRotationDrive:
      type: object
      required: [driveSlotId]
      properties:
        driveSlotId: { type: string, format: uuid }
        expectedArriveAt: { $ref: '#/components/schemas/ExpectedArriveAt' }
        expectedLocationText: { $ref: '#/components/schemas/ExpectedLocationText' }

    RotationPlan:
      type: object
      required: [totals, assignments, openDriveSlotIds]
      properties:
        totals: { type: array, items: { $ref: '#/components/schemas/RotationTotal' } }
        assignments: { type: array, items: { $ref: '#/components/schemas/RotationAssignment' } }
        openDriveSlotIds: { type: array, items: { type: string, format: uuid }, description: 'Drives that no driver can do.' }

    RotationTotal:
      type: object
      required: [driverId, existingCount, plannedCount]
      properties:
        driverId: { type: string, format: uuid }
        existingCount: { type: integer }
        plannedCount: { type: integer }

    RotationAssignment:
      type: object
      required: [driveSlotId, driverId]
      properties:
        driveSlotId: { type: string, format: uuid }
        driverId: { type: string, format: uuid }

    RegisterDeviceInput:
      type: object
      required: [platform, pushToken]
      properties:
        platform: { $ref: '#/components/schemas/DevicePlatform' }
        pushToken: { type: string, minLength: 1, maxLength: 4096, nullable: true, description: 'Null unregisters the device.' }

    ReminderAcknowledgment:
      type: object
      required: [id, version]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer, minimum: 1, maximum: 1000000000 }

    ReplaceReminderAcknowledgmentsInput:
      type: object
      required: [reminders]
      properties:
        reminders: { type: array, items: { $ref: '#/components/schemas/ReminderAcknowledgment' }, maxItems: 64 }

    MarkNotificationsReadInput:
      type: object
      required: [ids]
      properties:
        ids: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 500, uniqueItems: true }

    CreateFeedInput:
      type: object
      required: [id, url, kidIds, color]
      properties:
        id: { type: string, format: uuid }
        url: { $ref: '#/components/schemas/FeedUrl' }
        kidIds: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 100, uniqueItems: true }
        color: { $ref: '#/components/schemas/Color' }

    UploadFeedInput:
      type: object
      required: [id, kidIds, color, file]
      properties:
        id: { type: string, format: uuid }
        kidIds: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 100, uniqueItems: true }
        color: { $ref: '#/components/schemas/Color' }
        file: { type: string, format: binary }

    UpdateFeedInput:
      type: object
      properties:
        url: { $ref: '#/components/schemas/FeedUrl' }
        name: { $ref: '#/components/schemas/Title' }
        kidIds: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 100, uniqueItems: true }
        expectedKidIds: { type: array, items: { type: string, format: uuid }, maxItems: 100, uniqueItems: true, description: 'The kids that the user saw. Only the difference from this list to kidIds is applied. Absent means the stored list.' }
        color: { $ref: '#/components/schemas/Color' }

    FeedResult:
      type: object
      required: [feedId]
      properties:
        feedId: { type: string, format: uuid }

    CreateTeamInput:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Title' }

    SignupSlotInput:
      type: object
      required: [id, date, label, needed]
      properties:
        id: { type: string, format: uuid }
        date: { type: string, format: date }
        label: { $ref: '#/components/schemas/Title' }
        needed: { $ref: '#/components/schemas/Quantity' }

    SignupSlotPatch:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
        date: { type: string, format: date }
        label: { $ref: '#/components/schemas/Title' }
        needed: { $ref: '#/components/schemas/Quantity' }

    CreateSheetInput:
      type: object
      required: [id, title, slots]
      properties:
        id: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/Title' }
        note: { $ref: '#/components/schemas/LongNote' }
        slots: { type: array, items: { $ref: '#/components/schemas/SignupSlotInput' }, maxItems: 500 }

    UpdateSheetInput:
      type: object
      properties:
        title: { $ref: '#/components/schemas/Title' }
        note: { $ref: '#/components/schemas/LongNote' }
        slots: { type: array, items: { $ref: '#/components/schemas/SignupSlotInput' }, maxItems: 500, description: 'Slots to add or replace, by id.' }
        slotPatches: { type: array, items: { $ref: '#/components/schemas/SignupSlotPatch' }, maxItems: 500, description: 'Changed fields of stored slots. An id that is not on the sheet is ignored.' }
        deletedSlotIds: { type: array, items: { type: string, format: uuid }, maxItems: 500, uniqueItems: true }

    ImportSeasonInput:
      type: object
      required: [feedId, label, needed]
      properties:
        feedId: { type: string, format: uuid }
        label: { $ref: '#/components/schemas/Title' }
        needed: { $ref: '#/components/schemas/Quantity' }
        excludedDates: { type: array, items: { type: string, format: date }, maxItems: 1000 }

    ImportSeasonResult:
      type: object
      required: [createdSlotCount]
      properties:
        createdSlotCount: { type: integer }

    PortalLink:
      type: object
      required: [portalToken, portalUrl]
      properties:
        portalToken: { type: string }
        portalUrl: { type: string }

    CreateClaimInput:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
        claimantUserId: { type: string, format: uuid }
        guestName: { $ref: '#/components/schemas/Name' }

    PackingItemInput:
      type: object
      required: [id, text]
      properties:
        id: { type: string, format: uuid }
        text: { $ref: '#/components/schemas/Title' }
        reason: { type: string, minLength: 1, maxLength: 40 }

    CreatePackingListInput:
      type: object
      required: [id, title, items]
      properties:
        id: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/Title' }
        items: { type: array, items: { $ref: '#/components/schemas/PackingItemInput' }, maxItems: 500 }
        eventId: { type: string, format: uuid }
        isTemplate: { type: boolean }
        forecast: { $ref: '#/components/schemas/Forecast' }

    UpdatePackingListInput:
      type: object
      properties:
        title: { $ref: '#/components/schemas/Title' }
        itemIds: { type: array, items: { type: string, format: uuid }, maxItems: 500, uniqueItems: true, description: 'The new order. Items that are not named follow in their old order.' }

    UpdatePackingItemInput:
      type: object
      properties:
        text: { $ref: '#/components/schemas/Title' }
        checked: { type: boolean }

    GuestClaimForm:
      type: object
      required: [slotId, guestName]
      properties:
        slotId: { type: string, format: uuid }
        guestName: { $ref: '#/components/schemas/Name' }

    GuestReleaseForm:
      type: object
      required: [claimId]
      properties:
        claimId: { type: string, format: uuid }

    StandInAnswerForm:
      type: object
      required: [driveSlotId, isAccepted]
      properties:
        driveSlotId: { type: array, items: { type: string, format: uuid }, minItems: 1, description: 'Repeat the field to confirm several drives. A refusal names one.' }
        expectedArriveAt: { type: array, items: { $ref: '#/components/schemas/ExpectedArriveAt' }, description: 'One for each driveSlotId.' }
        expectedLocationText: { type: array, items: { $ref: '#/components/schemas/ExpectedLocationText' }, description: 'One for each driveSlotId.' }
        driveHash: { type: array, items: { type: string, maxLength: 16 }, description: 'One for each driveSlotId, from the page. A confirmation with an outdated hash leaves the drive in its notice.' }
        isAccepted: { type: boolean }
