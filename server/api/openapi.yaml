openapi: 3.0.3
info:
  title: Galbe API
  version: 0.1.0
  description: |
    Bodies are camelCase JSON. Money is in integer euro cents, with the suffix `Cents`. Instants are
    RFC 3339; dates are calendar days in Europe/Paris. Every error is `application/problem+json` with
    a stable `code`. A resource that belongs to another caller answers 404, like one that does not exist.
security:
  - bearer: []
  - deviceId: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is running
      security: []
      responses:
        '204': { description: The process is running. }
        default: { $ref: '#/components/responses/Problem' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report that the database answers
      security: []
      responses:
        '204': { description: The server can take requests. }
        default: { $ref: '#/components/responses/Problem' }

  /media:
    post:
      operationId: uploadMedia
      summary: Store a photo
      description: |
        Takes JPEG, HEIC or PNG, detected from the content, and stores an upright JPEG of at most 1600 px
        without metadata. A `damage` photo is classified here. Errors: 413 `media_too_large` (over 10 MB or
        64 megapixels), 415 `media_unsupported`, 422 `not_a_vehicle`, 503 `server_busy` or `storage_full`.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file, purpose]
              properties:
                file: { type: string, format: binary }
                purpose: { $ref: '#/components/schemas/MediaPurpose' }
      responses:
        '201':
          description: The stored photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Problem' }
  /media/{key}:
    get:
      operationId: getMedia
      summary: Read a photo
      description: The photos of an approved repairer's shop are public. Any other photo needs credentials.
      security:
        - {}
        - bearer: []
        - deviceId: []
      parameters:
        - { name: key, in: path, required: true, schema: { type: string, format: uuid } }
        - name: size
          in: query
          description: A thumbnail is at most 400 px on its long side.
          schema: { type: string, enum: [full, thumbnail], default: full }
      responses:
        '200':
          description: The photo.
          headers:
            Cache-Control: { schema: { type: string } }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /postcodes/{postcode}:
    get:
      operationId: getPostcode
      summary: Resolve a postcode of metropolitan France
      description: 'Errors: 422 `postcode_invalid`, 422 `postcode_overseas`, 404 `postcode_unknown`.'
      security: []
      parameters:
        - { name: postcode, in: path, required: true, schema: { type: string, maxLength: 20 } }
      responses:
        '200':
          description: The postcode's town and position.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Location' }
        default: { $ref: '#/components/responses/Problem' }

  /requests:
    post:
      operationId: saveRequest
      summary: Create or replace a request
      description: |
        An idempotent upsert under the client's `id`. A higher `version` replaces the reason and items; the
        stored version with the same content returns the stored request; anything else is 409
        `version_conflict`. An item whose photos are unchanged keeps its result and correction. A photo key
        that the caller cannot attach is 422 `media_not_found`, with one field error per key, such as
        `items.0.photoKeys.1`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RequestInput' }
      responses:
        '200': { $ref: '#/components/responses/RepairRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /requests/{requestId}:
    parameters:
      - $ref: '#/components/parameters/RequestId'
    get:
      operationId: getRequest
      summary: Read a request
      responses:
        '200': { $ref: '#/components/responses/RepairRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /requests/{requestId}/analyse:
    parameters:
      - $ref: '#/components/parameters/RequestId'
    post:
      operationId: analyseRequest
      summary: Assess every item from its photos
      description: |
        Idempotent. An item that the model failed on has no `assessment`, and the request stays `draft`
        until a retry succeeds or the driver describes the damage with a correction.
      responses:
        '200': { $ref: '#/components/responses/RepairRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /requests/{requestId}/items/{itemId}/correction:
    parameters:
      - $ref: '#/components/parameters/RequestId'
      - { name: itemId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: correctItem
      summary: Replace an item's type and severity with the driver's own
      description: Earlier quotes lapse. On an item without an assessment, this describes the damage.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Damage' }
      responses:
        '200': { $ref: '#/components/responses/RepairRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /requests/{requestId}/location:
    parameters:
      - $ref: '#/components/parameters/RequestId'
    put:
      operationId: setRequestLocation
      summary: Set where to look for repairers
      description: 'Errors: those of `getPostcode`, and 422 `location_outside_coverage`.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LocationInput' }
      responses:
        '200': { $ref: '#/components/responses/RepairRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /requests/{requestId}/quotes:
    parameters:
      - $ref: '#/components/parameters/RequestId'
    get:
      operationId: listQuotes
      summary: Price the request at the best three repairers
      description: |
        Applies eligibility, the filters, then the sort. The quotes are stored, with the search. A quote keeps
        its `id` while its price is unchanged. Errors: 409 `location_required`, 409 `invalid_transition`.
      parameters:
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/QuoteSort' } }
        - name: services
          in: query
          description: The repairer must offer all of these.
          schema:
            type: array
            maxItems: 7
            items: { $ref: '#/components/schemas/Service' }
        - { name: radiusKm, in: query, schema: { $ref: '#/components/schemas/RadiusKm' } }
        - {
            name: repairerId,
            in: query,
            description: 'Prices this repairer alone, under the saved radius, and leaves the saved search as it is.',
            schema: { type: string, format: uuid },
          }
      responses:
        '200':
          description: Up to three quotes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuoteList' }
        default: { $ref: '#/components/responses/Problem' }

  /repairers/{repairerId}:
    parameters:
      - $ref: '#/components/parameters/RepairerId'
    get:
      operationId: getRepairer
      summary: Read an approved repairer's public profile
      security: []
      responses:
        '200':
          description: The repairer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Repairer' }
        default: { $ref: '#/components/responses/Problem' }
  /promotions:
    get:
      operationId: listPromotions
      summary: List up to ten current offers of approved repairers
      security: []
      parameters:
        - name: postcode
          in: query
          description: Keeps repairers within 30 km, nearest first. Without it, the newest offers come first.
          schema: { type: string, maxLength: 20 }
      responses:
        '200':
          description: The offers.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Promotion' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/sign-up:
    post:
      operationId: signUp
      summary: Create an account
      description: 'A retry with the same `Idempotency-Key` opens another session. Errors: 409 `email_in_use`.'
      security: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpInput' }
      responses:
        '201': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sign-in:
    post:
      operationId: signIn
      summary: Open a session
      description: 'Errors: 401 `invalid_credentials`, 429 `rate_limited`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInInput' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the current session
      security:
        - bearer: []
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Email a six-digit reset code
      description: |
        The answer is the same whether or not the account exists. Errors: 429 `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a new password with the emailed code
      description: |
        A code lasts 30 minutes and 5 attempts. Every earlier session is revoked. Errors: 422
        `reset_code_invalid`. A retry with the same `Idempotency-Key` opens another session.
      security: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Problem' }

  /me:
    get:
      operationId: getUser
      summary: Read the profile
      security:
        - bearer: []
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateUser
      summary: Change the profile
      security:
        - bearer: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
  /me/password:
    put:
      operationId: changePassword
      summary: Change the password and revoke the other sessions
      description: 'A wrong `currentPassword` is 422 with that field `invalid`, unless `newPassword` is already the password.'
      security:
        - bearer: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }
  /me/deletion:
    post:
      operationId: deleteAccount
      summary: Delete the account
      description: |
        Cancels open cases with notice, erases personal data and anonymises completed cases. A wrong
        `password` is 422 with that field `invalid`.
      security:
        - bearer: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountDeletion' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }
  /me/vehicles:
    get:
      operationId: listVehicles
      summary: List the driver's vehicles, last used first
      security:
        - bearer: []
      responses:
        '200':
          description: At most 20 vehicles.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VehicleList' }
        default: { $ref: '#/components/responses/Problem' }
  /me/vehicles/{vehicleId}:
    parameters:
      - $ref: '#/components/parameters/VehicleId'
    put:
      operationId: saveVehicle
      summary: Create or replace a vehicle under the client's id
      description: 'A plate that the driver already has is 422 with that field `duplicate`.'
      security:
        - bearer: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VehicleInput' }
      responses:
        '200':
          description: The stored vehicle.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Vehicle' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteVehicle
      summary: Remove a vehicle
      description: 'Bookings keep their own copy.'
      security:
        - bearer: []
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /badges:
    get:
      operationId: getBadges
      summary: Count what awaits the caller
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Badges' }
        default: { $ref: '#/components/responses/Problem' }

  /device/requests:
    delete:
      operationId: deleteDeviceRequests
      summary: Erase a guest's requests, photos and messages
      security:
        - deviceId: []
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /requests/attach:
    post:
      operationId: attachRequests
      summary: Move a guest's requests and photos to the signed-in driver
      description: "Idempotent. It ends the device's access and clears its notification emails."
      security:
        - { bearer: [], deviceId: [] }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }
  /requests/{requestId}/submit:
    parameters:
      - $ref: '#/components/parameters/RequestId'
    post:
      operationId: submitRequest
      summary: Ask one repairer to validate its quote
      description: |
        Errors: 409 `quote_changed`, 409 `repairer_unavailable`, 409 `invalid_transition`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubmissionInput' }
      responses:
        '200': { $ref: '#/components/responses/Case' }
        default: { $ref: '#/components/responses/Problem' }
  /requests/{requestId}/notification-email:
    parameters:
      - $ref: '#/components/parameters/RequestId'
    put:
      operationId: setNotificationEmail
      summary: Tell a guest of the repairer's reply by email
      description: 'The repairer never sees the address. Errors: 429 `rate_limited`.'
      security:
        - deviceId: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationEmailInput' }
      responses:
        '200': { $ref: '#/components/responses/Case' }
        default: { $ref: '#/components/responses/Problem' }
  /requests/{requestId}/withdraw:
    parameters:
      - $ref: '#/components/parameters/RequestId'
    post:
      operationId: withdrawSubmission
      summary: Withdraw from the current repairer to choose another
      description: Repeating it succeeds.
      responses:
        '200': { $ref: '#/components/responses/Case' }
        default: { $ref: '#/components/responses/Problem' }
  /requests/{requestId}/cancel:
    parameters:
      - $ref: '#/components/parameters/RequestId'
    post:
      operationId: cancelRequest
      summary: Cancel the case and its booking
      description: 'Repeating it succeeds. Errors: 409 `cancellation_too_late` within 24 hours of the slot.'
      responses:
        '200': { $ref: '#/components/responses/Case' }
        default: { $ref: '#/components/responses/Problem' }
  /requests/{requestId}/close:
    parameters:
      - $ref: '#/components/parameters/RequestId'
    post:
      operationId: closeRequest
      summary: Record the outcome that the repairer left open
      description: Repeating the same outcome succeeds.
      security:
        - bearer: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClosureInput' }
      responses:
        '200': { $ref: '#/components/responses/Case' }
        default: { $ref: '#/components/responses/Problem' }

  /cases:
    get:
      operationId: listCases
      summary: List the caller's submitted requests
      description: 'Open cases come first, then the most recently changed.'
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CasePage' }
        default: { $ref: '#/components/responses/Problem' }
  /cases/{requestId}:
    parameters:
      - $ref: '#/components/parameters/RequestId'
    get:
      operationId: getCase
      summary: Read a submitted request with its timeline
      responses:
        '200': { $ref: '#/components/responses/Case' }
        default: { $ref: '#/components/responses/Problem' }

  /repairers/{repairerId}/slots:
    parameters:
      - $ref: '#/components/parameters/RepairerId'
    get:
      operationId: listSlots
      summary: List the free drop-off slots of the next 21 days
      security: []
      parameters:
        - { name: repairDays, in: query, schema: { type: integer, minimum: 1, maximum: 30 } }
      responses:
        '200':
          description: Today and the next 20 days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SlotCalendar' }
        default: { $ref: '#/components/responses/Problem' }
  /repairers/{repairerId}/reviews:
    parameters:
      - $ref: '#/components/parameters/RepairerId'
    get:
      operationId: listReviews
      summary: List a repairer's reviews, newest first
      security: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewPage' }
        default: { $ref: '#/components/responses/Problem' }

  /bookings:
    post:
      operationId: createBooking
      summary: Book a slot for an accepted request
      description: |
        Atomic. The vehicle is saved to the driver's account, by plate. Errors: 409 `slot_taken` when
        the slot is full, 409 `slot_unavailable` when it is no longer offered, 409
        `invalid_transition`.
      security:
        - bearer: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingInput' }
      responses:
        '201':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Problem' }
  /bookings/{bookingId}/reschedule:
    parameters:
      - $ref: '#/components/parameters/BookingId'
    post:
      operationId: rescheduleBooking
      summary: Move a booking to another slot
      description: 'Atomic. Errors: those of `createBooking`, and 409 `cancellation_too_late`.'
      security:
        - bearer: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RescheduleInput' }
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Problem' }
  /bookings/{bookingId}/review:
    parameters:
      - $ref: '#/components/parameters/BookingId'
    post:
      operationId: createReview
      summary: Review a completed booking
      description: |
        Repeating the same review returns it. Errors: 409 `review_exists`, 409 `invalid_transition`.
      security:
        - bearer: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReviewInput' }
      responses:
        '201':
          description: The review.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Review' }
        default: { $ref: '#/components/responses/Problem' }

  /messages:
    post:
      operationId: sendMessage
      summary: Write in a submission's thread
      description: 'Errors: 409 `thread_closed`.'
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageInput' }
      responses:
        '201':
          description: The message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Problem' }

  /submissions/{submissionId}/messages:
    parameters:
      - $ref: '#/components/parameters/SubmissionId'
    get:
      operationId: listMessages
      summary: List a thread, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Problem' }
  /submissions/{submissionId}/messages/read:
    parameters:
      - $ref: '#/components/parameters/SubmissionId'
    post:
      operationId: markMessagesRead
      summary: Mark the other party's messages as read
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageReadInput' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }
  /submissions/{submissionId}:
    parameters:
      - $ref: '#/components/parameters/SubmissionId'
    get:
      operationId: getShopCase
      summary: Read a submission as its repairer
      security:
        - bearer: []
      responses:
        '200': { $ref: '#/components/responses/ShopCase' }
        default: { $ref: '#/components/responses/Problem' }
  /submissions/{submissionId}/accept:
    parameters:
      - $ref: '#/components/parameters/SubmissionId'
    post:
      operationId: acceptSubmission
      summary: Accept a request
      description: 'Errors: 422 `adjustment_out_of_range`, with the field `adjustedTotalCents`.'
      security:
        - bearer: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AcceptanceInput' }
      responses:
        '200': { $ref: '#/components/responses/ShopCase' }
        default: { $ref: '#/components/responses/Problem' }
  /submissions/{submissionId}/decline:
    parameters:
      - $ref: '#/components/parameters/SubmissionId'
    post:
      operationId: declineSubmission
      summary: Decline a request, or withdraw an acceptance
      security:
        - bearer: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeclineInput' }
      responses:
        '200': { $ref: '#/components/responses/ShopCase' }
        default: { $ref: '#/components/responses/Problem' }
  /submissions/{submissionId}/release:
    parameters:
      - $ref: '#/components/parameters/SubmissionId'
    post:
      operationId: releaseBooking
      summary: Release the slot, so that the driver picks another
      security:
        - bearer: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonInput' }
      responses:
        '200': { $ref: '#/components/responses/ShopCase' }
        default: { $ref: '#/components/responses/Problem' }
  /submissions/{submissionId}/receive:
    parameters:
      - $ref: '#/components/parameters/SubmissionId'
    post:
      operationId: receiveVehicle
      summary: Record that the vehicle has arrived
      security:
        - bearer: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/ShopCase' }
        default: { $ref: '#/components/responses/Problem' }
  /submissions/{submissionId}/finish:
    parameters:
      - $ref: '#/components/parameters/SubmissionId'
    post:
      operationId: finishRepair
      summary: Record that the repair is finished
      description: 'Errors: 422 `final_total_too_high`, 409 `price_change_pending`.'
      security:
        - bearer: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CompletionInput' }
      responses:
        '200': { $ref: '#/components/responses/ShopCase' }
        default: { $ref: '#/components/responses/Problem' }
  /submissions/{submissionId}/no-show:
    parameters:
      - $ref: '#/components/parameters/SubmissionId'
    post:
      operationId: recordNoShow
      summary: Record that the driver did not come
      security:
        - bearer: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/ShopCase' }
        default: { $ref: '#/components/responses/Problem' }
  /submissions/{submissionId}/cancel:
    parameters:
      - $ref: '#/components/parameters/SubmissionId'
    post:
      operationId: cancelRepair
      summary: Cancel a repair in progress
      security:
        - bearer: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonInput' }
      responses:
        '200': { $ref: '#/components/responses/ShopCase' }
        default: { $ref: '#/components/responses/Problem' }

  /shop/cases:
    get:
      operationId: listShopCases
      summary: List the signed-in repairer's cases
      description: |
        Every `/shop` operation answers 409 `shop_required` to a repairer that has not registered its
        shop.
      security:
        - bearer: []
      parameters:
        - {
            name: view,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/ShopCaseView' },
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopCasePage' }
        default: { $ref: '#/components/responses/Problem' }
  /shop/threads:
    get:
      operationId: listThreads
      summary: List the repairer's threads, latest message first
      security:
        - bearer: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThreadPage' }
        default: { $ref: '#/components/responses/Problem' }

  /shop:
    get:
      operationId: getShop
      summary: Read the signed-in repairer's shop
      security:
        - bearer: []
      responses:
        '200': { $ref: '#/components/responses/Shop' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveShop
      summary: Register the shop, or edit its profile
      description: |
        The first call makes the shop `pending`, and so does a call on a rejected one. The address is
        geocoded to its commune; `coordinates` refine it, and must lie within 30 km of it. Once
        approved, a changed `businessName` or `regNumber` is 422 with that field `locked`. A SIRET
        that another shop has is `duplicate`.
      security:
        - bearer: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShopInput' }
      responses:
        '200': { $ref: '#/components/responses/Shop' }
        default: { $ref: '#/components/responses/Problem' }
  /shop/price-preview:
    post:
      operationId: previewPrices
      summary: Price typical repairs at the given rates
      description: 'Stores nothing, and needs no registered shop.'
      security:
        - bearer: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Rates' }
      responses:
        '200':
          description: The prices.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PricePreview' }
        default: { $ref: '#/components/responses/Problem' }
  /shop/calendar:
    get:
      operationId: getCalendar
      summary: Read the weekly template and the days off
      security:
        - bearer: []
      responses:
        '200': { $ref: '#/components/responses/Calendar' }
        default: { $ref: '#/components/responses/Problem' }
  /shop/calendar/template:
    put:
      operationId: saveTemplate
      summary: Replace the weekly template
      description: |
        No booking is cancelled. Ranges of one weekday that overlap are 422 with a field such as
        `ranges.1.start` as `overlap`.
      security:
        - bearer: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TemplateInput' }
      responses:
        '200': { $ref: '#/components/responses/Calendar' }
        default: { $ref: '#/components/responses/Problem' }
  /shop/calendar/days-off/{date}:
    parameters:
      - $ref: '#/components/parameters/Date'
    put:
      operationId: addDayOff
      summary: Close for a day
      description: 'No booking is cancelled.'
      security:
        - bearer: []
      responses:
        '200': { $ref: '#/components/responses/Calendar' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: removeDayOff
      summary: Reopen a day
      security:
        - bearer: []
      responses:
        '200': { $ref: '#/components/responses/Calendar' }
        default: { $ref: '#/components/responses/Problem' }
  /shop/calendar/slots:
    get:
      operationId: listShopSlots
      summary: List the slots of the next 21 days with their use
      security:
        - bearer: []
      responses:
        '200':
          description: Today and the next 20 days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopSlotCalendar' }
        default: { $ref: '#/components/responses/Problem' }
  /shop/calendar/slots/{slotStart}/block:
    parameters:
      - $ref: '#/components/parameters/SlotStart'
    put:
      operationId: setSlotBlock
      summary: Reserve capacity in a slot for telephone bookings
      description: |
        Errors: 409 `slot_taken` when bookings leave too little capacity, 409 `slot_unavailable`.
      security:
        - bearer: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SlotBlockInput' }
      responses:
        '200':
          description: Today and the next 20 days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopSlotCalendar' }
        default: { $ref: '#/components/responses/Problem' }
  /shop/offers:
    get:
      operationId: listShopOffers
      summary: List the shop's offers
      description: 'Running and scheduled offers come first.'
      security:
        - bearer: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopOfferPage' }
        default: { $ref: '#/components/responses/Problem' }
  /shop/offers/{offerId}:
    parameters:
      - $ref: '#/components/parameters/OfferId'
    put:
      operationId: saveOffer
      summary: Create or replace an offer under the client's id
      description: 'Errors: 409 `invalid_transition` once it has ended.'
      security:
        - bearer: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OfferInput' }
      responses:
        '200': { $ref: '#/components/responses/ShopOffer' }
        default: { $ref: '#/components/responses/Problem' }
  /shop/offers/{offerId}/end:
    parameters:
      - $ref: '#/components/parameters/OfferId'
    post:
      operationId: endOffer
      summary: End an offer now
      description: 'Submitted quotes keep it.'
      security:
        - bearer: []
      responses:
        '200': { $ref: '#/components/responses/ShopOffer' }
        default: { $ref: '#/components/responses/Problem' }
  /shop/dashboard:
    get:
      operationId: getDashboard
      summary: Read the shop's statistics
      security:
        - bearer: []
      responses:
        '200':
          description: The statistics.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dashboard' }
        default: { $ref: '#/components/responses/Problem' }

  /curation/repairers:
    get:
      operationId: listCuratedShops
      summary: List shops by status
      description: 'Pending shops come oldest first, and the others by name.'
      security:
        - bearer: []
      parameters:
        - {
            name: status,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/RepairerStatus' },
          }
        - {
            name: search,
            in: query,
            description: Part of the business name or of the SIRET.,
            schema: { type: string, maxLength: 100 },
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CuratedShopPage' }
        default: { $ref: '#/components/responses/Problem' }
  /curation/repairers/{repairerId}:
    parameters:
      - $ref: '#/components/parameters/RepairerId'
    get:
      operationId: getCuratedShop
      summary: Read a shop with its decisions
      security:
        - bearer: []
      responses:
        '200': { $ref: '#/components/responses/CuratedShop' }
        default: { $ref: '#/components/responses/Problem' }
  /curation/repairers/{repairerId}/decisions:
    parameters:
      - $ref: '#/components/parameters/RepairerId'
    post:
      operationId: decideShop
      summary: Approve, reject, suspend or reinstate a shop
      description: 'The repairer is told by email. Errors: 409 `invalid_transition`.'
      security:
        - bearer: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DecisionInput' }
      responses:
        '200': { $ref: '#/components/responses/CuratedShop' }
        default: { $ref: '#/components/responses/Problem' }
  /curation/repairers/{repairerId}/identity:
    parameters:
      - $ref: '#/components/parameters/RepairerId'
    put:
      operationId: setShopIdentity
      summary: Change a shop's business name or SIRET
      security:
        - bearer: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShopIdentity' }
      responses:
        '200': { $ref: '#/components/responses/CuratedShop' }
        default: { $ref: '#/components/responses/Problem' }
  /curation/articles:
    get:
      operationId: listCuratedArticles
      summary: List every article, latest change first
      security:
        - bearer: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ArticlePage' }
        default: { $ref: '#/components/responses/Problem' }
  /curation/articles/{articleId}:
    parameters:
      - $ref: '#/components/parameters/ArticleId'
    put:
      operationId: saveArticle
      summary: Create or replace an article under the client's id
      security:
        - bearer: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ArticleInput' }
      responses:
        '200': { $ref: '#/components/responses/Article' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteArticle
      summary: Delete an article
      security:
        - bearer: []
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /articles:
    get:
      operationId: listArticles
      summary: List the published articles of one language, by category
      description: 'Bodies are included, so that the app can keep them for offline reading.'
      security: []
      parameters:
        - {
            name: language,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Language' },
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ArticlePage' }
        default: { $ref: '#/components/responses/Problem' }

  /weather:
    get:
      operationId: getWeather
      summary: Read the stored forecast of a place's department
      description: |
        Takes `postcode`, or `lat` and `lng`. Errors: those of `setRequestLocation`, and 404
        `forecast_unavailable` when there is none, or it was imported over 24 hours ago.
      security: []
      parameters:
        - { name: postcode, in: query, schema: { type: string, maxLength: 20 } }
        - {
            name: lat,
            in: query,
            schema: { type: number, format: double, minimum: -90, maximum: 90 },
          }
        - {
            name: lng,
            in: query,
            schema: { type: number, format: double, minimum: -180, maximum: 180 },
          }
      responses:
        '200':
          description: The forecast from today on.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Weather' }
        default: { $ref: '#/components/responses/Problem' }

  /requests/{requestId}/details:
    parameters:
      - $ref: '#/components/parameters/RequestId'
    put:
      operationId: setRequestDetails
      summary: Replace the optional vehicle and deadline
      description: |
        A new `vehicleClass` makes earlier quotes lapse. From submission on, only `completionDeadline`
        can change.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RequestDetails' }
      responses:
        '200': { $ref: '#/components/responses/RepairRequest' }
        default: { $ref: '#/components/responses/Problem' }

  /submissions/{submissionId}/price-changes:
    parameters:
      - $ref: '#/components/parameters/SubmissionId'
    post:
      operationId: createPriceChange
      summary: Ask the driver to approve extra work
      description: 'While the car is in repair. Errors: 409 `price_change_pending`.'
      security:
        - bearer: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PriceChangeInput' }
      responses:
        '200': { $ref: '#/components/responses/ShopCase' }
        default: { $ref: '#/components/responses/Problem' }

  /submissions/{submissionId}/withdraw-price-change:
    parameters:
      - $ref: '#/components/parameters/SubmissionId'
    post:
      operationId: withdrawPriceChange
      summary: Withdraw the extra work that the driver has not answered
      description: 'Errors: 409 `invalid_transition` when no change is pending, as after an answer.'
      security:
        - bearer: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/ShopCase' }
        default: { $ref: '#/components/responses/Problem' }

  /price-changes/{priceChangeId}/answer:
    parameters:
      - $ref: '#/components/parameters/PriceChangeId'
    post:
      operationId: answerPriceChange
      summary: Approve or refuse extra work
      description: 'Repeating the same answer succeeds. Errors: 409 `invalid_transition` once the change is withdrawn.'
      security:
        - bearer: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PriceChangeAnswer' }
      responses:
        '200': { $ref: '#/components/responses/Case' }
        default: { $ref: '#/components/responses/Problem' }

  /cases/{requestId}/summary:
    parameters:
      - $ref: '#/components/parameters/RequestId'
    get:
      operationId: getCaseSummary
      summary: Read a completed case as a document
      description: The shop, the vehicle, the dates, the photos before and after, and the price history.
      security:
        - bearer: []
      parameters:
        - {
            name: language,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Language' },
          }
      responses:
        '200':
          description: The summary.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    bearer:
      type: http
      scheme: bearer
      description: |
        A session token. It takes precedence over `X-Device-Id`. An unknown or expired one is 401
        `unauthenticated`, and an operation of another role is 403 `forbidden`.
    deviceId:
      type: apiKey
      in: header
      name: X-Device-Id
      description: A guest's credential, a random UUID. A missing or malformed one is 401 `unauthenticated`.

  parameters:
    RequestId: { name: requestId, in: path, required: true, schema: { type: string, format: uuid } }
    RepairerId:
      { name: repairerId, in: path, required: true, schema: { type: string, format: uuid } }
    SubmissionId:
      { name: submissionId, in: path, required: true, schema: { type: string, format: uuid } }
    BookingId: { name: bookingId, in: path, required: true, schema: { type: string, format: uuid } }
    VehicleId: { name: vehicleId, in: path, required: true, schema: { type: string, format: uuid } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: |
        A retry with the same caller, operation, key and body changes nothing, and returns what the first call
        wrote, in its current state. Only successes are stored, for 7 days.
      schema: { type: string, minLength: 1, maxLength: 100 }
    Cursor:
      {
        name: cursor,
        in: query,
        description: The previous page's `nextCursor`.,
        schema: { type: string, maxLength: 200 },
      }
    Limit:
      { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 20 } }
    OfferId: { name: offerId, in: path, required: true, schema: { type: string, format: uuid } }
    ArticleId: { name: articleId, in: path, required: true, schema: { type: string, format: uuid } }
    Date: { name: date, in: path, required: true, schema: { type: string, format: date } }
    SlotStart:
      { name: slotStart, in: path, required: true, schema: { type: string, format: date-time } }
    PriceChangeId:
      { name: priceChangeId, in: path, required: true, schema: { type: string, format: uuid } }

  responses:
    Problem:
      description: An error.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    RepairRequest:
      description: The request as stored.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/RepairRequest' }
    Session:
      description: A new session.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    User:
      description: The signed-in user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/User' }
    Case:
      description: The case, as its driver sees it.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Case' }
    ShopCase:
      description: The case, as its repairer sees it.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ShopCase' }
    Shop:
      description: The signed-in repairer's shop.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Shop' }
    Calendar:
      description: The calendar, with the bookings that it no longer covers.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Calendar' }
    ShopOffer:
      description: The offer.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ShopOffer' }
    CuratedShop:
      description: The shop, as a curator sees it.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/CuratedShop' }
    Article:
      description: The article.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Article' }

  schemas:
    Problem:
      type: object
      description: '`quote` is the current quote, with the code `quote_changed` only.'
      required: [status, title, code]
      properties:
        status: { type: integer }
        title: { type: string }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string, description: Technical English. The app translates `code` instead. }
        fields:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
        quote: { $ref: '#/components/schemas/Quote' }
    ProblemCode:
      type: string
      enum:
        - adjustment_out_of_range
        - body_too_large
        - cancellation_too_late
        - email_in_use
        - final_total_too_high
        - forbidden
        - forecast_unavailable
        - internal
        - invalid_credentials
        - invalid_transition
        - location_outside_coverage
        - location_required
        - media_not_found
        - media_too_large
        - media_unsupported
        - method_not_allowed
        - not_a_vehicle
        - not_found
        - postcode_invalid
        - postcode_overseas
        - postcode_unknown
        - price_change_pending
        - quote_changed
        - rate_limited
        - repairer_unavailable
        - reset_code_invalid
        - review_exists
        - server_busy
        - shop_required
        - slot_taken
        - slot_unavailable
        - storage_full
        - thread_closed
        - unauthenticated
        - validation_failed
        - version_conflict
    FieldError:
      type: object
      required: [field, code]
      properties:
        field:
          {
            type: string,
            description: 'A parameter name or a dotted path, such as `items.0.note`.',
          }
        code: { $ref: '#/components/schemas/FieldErrorCode' }
    FieldErrorCode:
      type: string
      enum:
        - required
        - invalid
        - too_short
        - too_long
        - out_of_range
        - duplicate
        - not_found
        - overlap
        - locked

    MediaPurpose:
      type: string
      enum: [damage, repairer, message]
    Photo:
      type: object
      required: [key, url, width, height]
      properties:
        key: { type: string, format: uuid }
        url: { type: string, description: A path relative to the API's address. }
        width: { type: integer }
        height: { type: integer }
        region: { $ref: '#/components/schemas/Region' }
        qualityIssues:
          type: array
          description: 'On a `damage` photo. They are advice: the photo is stored and usable.'
          items: { $ref: '#/components/schemas/QualityIssue' }

    Coordinates:
      type: object
      required: [lat, lng]
      properties:
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
    Location:
      type: object
      required: [postcode, city, lat, lng]
      properties:
        postcode: { type: string }
        city: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
    LocationInput:
      type: object
      description: Exactly one of the two properties.
      properties:
        postcode: { type: string, maxLength: 20 }
        coordinates: { $ref: '#/components/schemas/Coordinates' }

    Reason:
      type: string
      enum: [impact, lease_return, renovation, glass, appraisal]
    Zone:
      type: string
      enum:
        [front_bumper, rear_bumper, left_door, right_door, wing, bonnet, roof, glass, mirror, other]
    GlassPanel:
      type: string
      description: The window, in the `glass` zone only. It is the windscreen when omitted.
      enum: [windscreen, rear_window, side_window]
    DamageType:
      type: string
      enum: [scratch, dent, crack, broken_glass, paint, other]
    Severity:
      type: integer
      minimum: 1
      maximum: 3
    Damage:
      type: object
      required: [damageType, severity]
      properties:
        damageType: { $ref: '#/components/schemas/DamageType' }
        severity: { $ref: '#/components/schemas/Severity' }
    RequestStatus:
      type: string
      enum:
        - draft
        - analysed
        - quoted
        - awaiting_repairer
        - accepted
        - declined
        - booked
        - in_repair
        - completed
        - cancelled
        - expired
    RequestInput:
      type: object
      required: [id, version, reason, items]
      properties:
        id: { type: string, format: uuid }
        version:
          type: integer
          minimum: 1
          maximum: 1000000
          description: The client raises it at each edit of the draft.
        reason: { $ref: '#/components/schemas/Reason' }
        items:
          type: array
          minItems: 1
          maxItems: 6
          items: { $ref: '#/components/schemas/DamageItemInput' }
    DamageItemInput:
      type: object
      required: [id, zone, photoKeys]
      properties:
        id: { type: string, format: uuid, description: Unique within the request. }
        zone: { $ref: '#/components/schemas/Zone' }
        glassPanel: { $ref: '#/components/schemas/GlassPanel' }
        note: { type: string, maxLength: 500 }
        photoKeys:
          type: array
          minItems: 1
          maxItems: 3
          items: { type: string, format: uuid }
    RepairRequest:
      type: object
      required: [id, version, reason, status, items, createdAt, expiresAt, details, search]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        reason: { $ref: '#/components/schemas/Reason' }
        status: { $ref: '#/components/schemas/RequestStatus' }
        location: { $ref: '#/components/schemas/Location' }
        items:
          type: array
          items: { $ref: '#/components/schemas/DamageItem' }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
        details: { $ref: '#/components/schemas/RequestDetails' }
        search: { $ref: '#/components/schemas/QuoteSearch' }
    DamageItem:
      type: object
      required: [id, zone, note, photos]
      properties:
        id: { type: string, format: uuid }
        zone: { $ref: '#/components/schemas/Zone' }
        glassPanel: { $ref: '#/components/schemas/GlassPanel' }
        note: { type: string }
        photos:
          type: array
          items: { $ref: '#/components/schemas/Photo' }
        assessment: { $ref: '#/components/schemas/Assessment' }
    Assessment:
      type: object
      description: |
        `damageType` and `severity` are what is priced. `aiType`, `aiSeverity` and `confidence` are what the
        model found, and are absent when the driver described the damage.
      required:
        [damageType, severity, corrected, needsCheck, laborHours, paintHours, glassHours, parts]
      properties:
        aiType: { $ref: '#/components/schemas/DamageType' }
        aiSeverity: { $ref: '#/components/schemas/Severity' }
        confidence: { type: number, format: double, minimum: 0, maximum: 1 }
        damageType: { $ref: '#/components/schemas/DamageType' }
        severity: { $ref: '#/components/schemas/Severity' }
        corrected: { type: boolean }
        needsCheck:
          type: boolean
          description: The confidence is below 0.5, or absent. A correction keeps this mark.
        laborHours: { type: number, format: double }
        paintHours: { type: number, format: double }
        glassHours: { type: number, format: double }
        parts:
          type: array
          items: { $ref: '#/components/schemas/Part' }
        sharesPanel:
          type: boolean
          description: Another item is on the same panel, which is priced once, as the most expensive of them.
    PartName:
      type: string
      enum:
        - bonding_kit
        - bonnet
        - complete_mirror
        - door
        - front_bumper
        - headlamp
        - mirror_cover
        - mirror_glass
        - mouldings
        - rear_bumper
        - rear_window
        - resin
        - side_window
        - tail_lamp
        - windscreen
        - wing
    Part:
      type: object
      required: [name, priceCents]
      properties:
        name: { $ref: '#/components/schemas/PartName' }
        priceCents: { type: integer, format: int64, description: Before markup and tax. }

    Service:
      type: string
      enum: [bodywork, glass, appraisal, paintless_dent_repair, courtesy_car, pickup, weekend]
    RepairerSummary:
      type: object
      required: [id, businessName, city, lat, lng, services, ratingCount]
      properties:
        id: { type: string, format: uuid }
        businessName: { type: string }
        city: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        services:
          type: array
          items: { $ref: '#/components/schemas/Service' }
        ratingAvg: { type: number, format: double, description: Absent while `ratingCount` is 0. }
        ratingCount: { type: integer }
    Repairer:
      type: object
      required: [summary, address, postcode, photos, offers]
      properties:
        summary: { $ref: '#/components/schemas/RepairerSummary' }
        address: { type: string, description: Number and street. }
        postcode: { type: string }
        photos:
          type: array
          items: { $ref: '#/components/schemas/Photo' }
        offers:
          type: array
          description: The offers that are active today.
          items: { $ref: '#/components/schemas/Offer' }
        medianReplyMinutes: { type: integer, description: 'Present from five replies on.' }
        priceAdherenceRate:
          {
            type: number,
            format: double,
            minimum: 0,
            maximum: 1,
            description: 'The share of jobs whose final price was at most the quote. A job cancelled after drop-off counts against it. Present from five completed jobs on.',
          }
    OfferKind:
      type: string
      enum: [pct, fixed]
    Offer:
      type: object
      required: [id, title, body, kind, from, to]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        body: { type: string }
        kind: { $ref: '#/components/schemas/OfferKind' }
        percent: { type: integer, description: Present when `kind` is `pct`. }
        amountCents:
          type: integer
          format: int64
          description: Before tax. Present when `kind` is `fixed`.
        amountInclTaxCents:
          type: integer
          format: int64
          description: What the driver saves. Present when `kind` is `fixed`.
        from: { type: string, format: date }
        to: { type: string, format: date, description: Inclusive. }
    Promotion:
      type: object
      required: [offer, repairer]
      properties:
        offer: { $ref: '#/components/schemas/Offer' }
        repairer: { $ref: '#/components/schemas/RepairerSummary' }

    QuoteSort:
      type: string
      enum: [closest, cheapest, best_rated]
      default: closest
    RadiusKm:
      type: integer
      enum: [30, 60]
      default: 30
    QuoteList:
      type: object
      required: [location, radiusKm, matchCount, items]
      properties:
        location: { $ref: '#/components/schemas/Location' }
        radiusKm: { $ref: '#/components/schemas/RadiusKm' }
        matchCount:
          { type: integer, description: Repairers that matched before the best three were taken. }
        items:
          type: array
          maxItems: 3
          items: { $ref: '#/components/schemas/Quote' }
    Quote:
      type: object
      required:
        - id
        - repairer
        - distanceKm
        - lines
        - totalCents
        - undiscountedTotalCents
        - minimumTotalCents
        - maximumTotalCents
        - itemShares
      properties:
        id: { type: string, format: uuid }
        repairer: { $ref: '#/components/schemas/RepairerSummary' }
        distanceKm: { type: number, format: double }
        lines:
          type: array
          description: Their amounts add up to `totalCents`.
          items: { $ref: '#/components/schemas/QuoteLine' }
        offer: { $ref: '#/components/schemas/Offer' }
        totalCents: { type: integer, format: int64, description: 'With tax, in whole euros.' }
        undiscountedTotalCents:
          { type: integer, format: int64, description: The total without the offer. }
        minimumTotalCents:
          type: integer
          format: int64
          description: The lowest whole-euro price within 30% of the total.
        maximumTotalCents:
          type: integer
          format: int64
          description: The highest whole-euro price within 30% of the total.
        nextSlotStart:
          {
            type: string,
            format: date-time,
            description: 'The next free drop-off, on a quote that is not yet submitted.',
          }
        itemShares:
          type: array
          description: 'One per item. Their amounts add up to `totalCents`.'
          items: { $ref: '#/components/schemas/ItemShare' }
    QuoteLineKind:
      type: string
      enum: [bodywork, paint, glass, part, discount, tax, rounding]
    QuoteLine:
      type: object
      required: [kind, amountCents]
      properties:
        kind: { $ref: '#/components/schemas/QuoteLineKind' }
        amountCents:
          {
            type: integer,
            format: int64,
            description: Negative for a discount. A part includes its markup.,
          }
        hours:
          { type: number, format: double, description: 'On `bodywork`, `paint` and `glass` lines.' }
        rateCents: { type: integer, format: int64, description: The hourly rate before tax. }
        partName: { $ref: '#/components/schemas/PartName' }

    Language:
      type: string
      enum: [en, fr]
    Role:
      type: string
      enum: [driver, repairer, curator]
    Email:
      type: string
      maxLength: 254
      description: Surrounding spaces and case are ignored.
    Password:
      type: string
      minLength: 10
      maxLength: 128
    PersonName:
      type: string
      minLength: 1
      maxLength: 100
      description: One line.
    Phone:
      type: string
      maxLength: 30
      description: Accepted as people type it, and returned in E.164.
    User:
      type: object
      required: [id, role, email, name, phone, language, createdAt, allowsTraining]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        email: { type: string }
        name: { type: string }
        phone: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        createdAt: { type: string, format: date-time }
        allowsTraining:
          {
            type: boolean,
            description: 'The driver lets its damage photos train the model. False until it opts in.',
          }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    SignUpInput:
      type: object
      description: 'The language of emails is French when omitted.'
      required: [email, password, name, phone]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
        name: { $ref: '#/components/schemas/PersonName' }
        phone: { $ref: '#/components/schemas/Phone' }
        role: { type: string, enum: [driver, repairer], default: driver }
        language: { $ref: '#/components/schemas/Language' }
    SignInInput:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, maxLength: 128 }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, maxLength: 20 }
        password: { $ref: '#/components/schemas/Password' }
    UserUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/PersonName' }
        phone: { $ref: '#/components/schemas/Phone' }
        language: { $ref: '#/components/schemas/Language' }
        allowsTraining: { type: boolean }
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, maxLength: 128 }
        newPassword: { $ref: '#/components/schemas/Password' }
    AccountDeletion:
      type: object
      required: [password]
      properties:
        password: { type: string, maxLength: 128 }
    VehicleInput:
      type: object
      required: [plate, make, model, year]
      properties:
        plate: { type: string, maxLength: 20, description: 'A French plate, as people type it.' }
        make: { type: string, minLength: 1, maxLength: 50 }
        model: { type: string, minLength: 1, maxLength: 50 }
        year: { type: integer, minimum: 1900, maximum: 2100, description: 'At most next year.' }
    Vehicle:
      type: object
      required: [id, plate, make, model, year]
      properties:
        id: { type: string, format: uuid }
        plate: { type: string, description: 'Normalised, such as `AB-123-CD`.' }
        make: { type: string }
        model: { type: string }
        year: { type: integer }
    VehicleList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Vehicle' }
    Badges:
      type: object
      required: [unreadMessageCount, pendingCount]
      properties:
        unreadMessageCount: { type: integer }
        pendingCount:
          {
            type: integer,
            description: "A driver's cases that await a slot, another repairer or its answer to a price change, or a repairer's inbox.",
          }

    SubmissionInput:
      type: object
      required: [quoteId]
      properties:
        quoteId: { type: string, format: uuid }
    NotificationEmailInput:
      type: object
      required: [email, language]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        language: { $ref: '#/components/schemas/Language' }
    ClosureInput:
      type: object
      required: [outcome]
      properties:
        outcome: { type: string, enum: [completed, cancelled] }
    SubmissionStatus:
      type: string
      enum:
        [awaiting, accepted, declined, withdrawn, booked, in_repair, completed, cancelled, expired]
    DeclineReason:
      type: string
      description: 'Only the server uses `timeout` and `suspended`.'
      enum:
        [
          no_capacity,
          out_of_scope,
          photos_unusable,
          damage_underestimated,
          other,
          timeout,
          suspended,
        ]
    DamageProposal:
      type: object
      required: [itemId, damageType, severity]
      properties:
        itemId: { type: string, format: uuid }
        damageType: { $ref: '#/components/schemas/DamageType' }
        severity: { $ref: '#/components/schemas/Severity' }
    Decline:
      type: object
      required: [reason, text, proposals]
      properties:
        reason: { $ref: '#/components/schemas/DeclineReason' }
        text: { type: string }
        proposals:
          type: array
          items: { $ref: '#/components/schemas/DamageProposal' }
    Submission:
      type: object
      description: 'One attempt with one repairer. Its quote is frozen.'
      required:
        [
          id,
          status,
          quote,
          submittedAt,
          responseDeadline,
          isThreadOpen,
          unreadMessageCount,
          priceChanges,
          afterPhotos,
        ]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/SubmissionStatus' }
        quote: { $ref: '#/components/schemas/Quote' }
        submittedAt: { type: string, format: date-time }
        responseDeadline: { type: string, format: date-time }
        agreedTotalCents:
          {
            type: integer,
            format: int64,
            description: 'The accepted price with tax, adjusted or not.',
          }
        adjustmentReason:
          { type: string, description: 'Present when the agreed price differs from the quote.' }
        repairDays: { type: integer, description: 'Working days, stated on acceptance.' }
        decline: { $ref: '#/components/schemas/Decline' }
        isThreadOpen: { type: boolean, description: 'Whether a message can be sent.' }
        unreadMessageCount: { type: integer, description: 'For the caller.' }
        priceChanges:
          type: array
          description: 'Oldest first.'
          items: { $ref: '#/components/schemas/PriceChange' }
        maximumFinalTotalCents:
          {
            type: integer,
            format: int64,
            description: 'The agreed price plus the approved changes.',
          }
        finalTotalCents: { type: integer, format: int64, description: 'Present once completed.' }
        afterPhotos:
          type: array
          description: 'The repaired car.'
          items: { $ref: '#/components/schemas/Photo' }
    BookingStatus:
      type: string
      enum: [booked, done, cancelled, no_show]
    Booking:
      type: object
      description: '`vehicle` is absent once the driver has deleted its account.'
      required:
        [id, requestId, quoteId, status, slotStart, slotEnd, changeDeadline, expectedReadyDate]
      properties:
        id: { type: string, format: uuid }
        requestId: { type: string, format: uuid }
        quoteId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/BookingStatus' }
        slotStart: { type: string, format: date-time }
        slotEnd: { type: string, format: date-time }
        changeDeadline:
          {
            type: string,
            format: date-time,
            description: 'The driver can move or cancel the booking until then.',
          }
        expectedReadyDate: { type: string, format: date }
        vehicle: { $ref: '#/components/schemas/VehicleInput' }
    CaseEventKind:
      type: string
      enum:
        - submitted
        - accepted
        - declined
        - withdrawn
        - booked
        - rescheduled
        - released
        - vehicle_received
        - completed
        - cancelled
        - no_show
        - expired
        - price_change_requested
        - price_change_approved
        - price_change_refused
        - price_change_withdrawn
    Actor:
      type: string
      enum: [driver, repairer, system]
    CaseEvent:
      type: object
      required: [kind, actor, occurredAt]
      properties:
        kind: { $ref: '#/components/schemas/CaseEventKind' }
        actor: { $ref: '#/components/schemas/Actor' }
        occurredAt: { type: string, format: date-time }
        repairerName: { type: string }
        totalCents:
          {
            type: integer,
            format: int64,
            description: 'The price on `submitted`, `accepted` and `completed`, and the extra amount on a price change.',
          }
        slotStart:
          {
            type: string,
            format: date-time,
            description: 'On `booked`, `rescheduled` and `released`.',
          }
        declineReason: { $ref: '#/components/schemas/DeclineReason' }
        text: { type: string, description: 'The reason that the repairer typed.' }
    CaseAction:
      type: string
      description: 'What the driver can do now. A guest that has `book` signs in first.'
      enum:
        - edit_items
        - choose_repairer
        - withdraw
        - book
        - reschedule
        - cancel
        - close
        - review
        - answer_price_change
        - share_summary
    ShopContact:
      type: object
      required: [address, postcode, city, phone]
      properties:
        address: { type: string }
        postcode: { type: string }
        city: { type: string }
        phone: { type: string }
    Case:
      type: object
      description: |
        `submission` is the latest one, and `booking` its latest booking unless that was released.
        `shopContact` is present from acceptance on. `nextQuote` is the best remaining quote of a
        declined request, under its saved search.
      required: [reference, request, submission, events, actions]
      properties:
        reference: { type: string, description: 'A short code to quote, such as `G-4F7K2M`.' }
        request: { $ref: '#/components/schemas/RepairRequest' }
        submission: { $ref: '#/components/schemas/Submission' }
        shopContact: { $ref: '#/components/schemas/ShopContact' }
        booking: { $ref: '#/components/schemas/Booking' }
        nextQuote: { $ref: '#/components/schemas/Quote' }
        review: { $ref: '#/components/schemas/Review' }
        notificationEmail: { type: string }
        events:
          type: array
          description: 'Oldest first.'
          items: { $ref: '#/components/schemas/CaseEvent' }
        actions:
          type: array
          items: { $ref: '#/components/schemas/CaseAction' }
    CaseSummary:
      type: object
      required:
        [
          id,
          reference,
          status,
          zones,
          repairerName,
          totalCents,
          submittedAt,
          unreadMessageCount,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid, description: "The request's id." }
        reference: { type: string }
        status: { $ref: '#/components/schemas/RequestStatus' }
        zones:
          type: array
          items: { $ref: '#/components/schemas/ZoneSelection' }
        photo: { $ref: '#/components/schemas/Photo' }
        repairerName: { type: string }
        totalCents:
          {
            type: integer,
            format: int64,
            description: 'The final total, or else the agreed price with its approved changes, or else the quote.',
          }
        submittedAt: { type: string, format: date-time }
        slotStart: { type: string, format: date-time }
        unreadMessageCount: { type: integer }
        updatedAt: { type: string, format: date-time }
    ZoneSelection:
      type: object
      required: [zone]
      properties:
        zone: { $ref: '#/components/schemas/Zone' }
        glassPanel: { $ref: '#/components/schemas/GlassPanel' }
    CasePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/CaseSummary' }
        nextCursor: { type: string, description: 'Absent on the last page.' }

    Slot:
      type: object
      required: [start, end, remainingCapacity]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        remainingCapacity: { type: integer }
    SlotDay:
      type: object
      required: [date, isFull, slots]
      properties:
        date: { type: string, format: date }
        isFull:
          { type: boolean, description: 'The day has bookable hours, and every slot is taken.' }
        slots:
          type: array
          description: 'Free slots at least 24 hours ahead.'
          items: { $ref: '#/components/schemas/Slot' }
        expectedReadyDate:
          {
            type: string,
            format: date,
            description: 'For a drop-off on this day. Present when `repairDays` is given.',
          }
    SlotCalendar:
      type: object
      required: [days]
      properties:
        days:
          type: array
          items: { $ref: '#/components/schemas/SlotDay' }
    BookingInput:
      type: object
      required: [requestId, slotStart, vehicle]
      properties:
        requestId: { type: string, format: uuid }
        slotStart: { type: string, format: date-time }
        vehicle: { $ref: '#/components/schemas/VehicleInput' }
    RescheduleInput:
      type: object
      required: [slotStart]
      properties:
        slotStart: { type: string, format: date-time }
    ReviewInput:
      type: object
      required: [stars]
      properties:
        stars: { type: integer, minimum: 1, maximum: 5 }
        text: { type: string, maxLength: 1000 }
    Review:
      type: object
      required: [id, stars, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        stars: { type: integer }
        text: { type: string }
        authorName:
          {
            type: string,
            description: 'A first name and an initial. Absent once the account is deleted.',
          }
        createdAt: { type: string, format: date-time }
    ReviewPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Review' }
        nextCursor: { type: string, description: 'Absent on the last page.' }

    MessageInput:
      type: object
      required: [submissionId]
      properties:
        submissionId: { type: string, format: uuid }
        text: { type: string, maxLength: 2000 }
        photoKeys:
          type: array
          description: 'Of purpose `message`. A message has text, photos or both.'
          maxItems: 3
          items: { type: string, format: uuid }
    MessageReadInput:
      type: object
      required: [messageId]
      properties:
        messageId:
          {
            type: string,
            format: uuid,
            description: 'The newest message that the caller has seen.',
          }
    Message:
      type: object
      required: [id, submissionId, isOwn, text, sentAt, read, photos]
      properties:
        id: { type: string, format: uuid }
        submissionId: { type: string, format: uuid }
        isOwn: { type: boolean, description: 'The caller sent it.' }
        text: { type: string }
        sentAt: { type: string, format: date-time }
        read: { type: boolean }
        photos:
          type: array
          items: { $ref: '#/components/schemas/Photo' }
    MessagePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Message' }
        nextCursor: { type: string, description: 'Absent on the last page.' }
    Thread:
      type: object
      required: [case, lastMessage, isOpen]
      properties:
        case: { $ref: '#/components/schemas/ShopCaseSummary' }
        lastMessage: { $ref: '#/components/schemas/Message' }
        isOpen: { type: boolean, description: 'Whether a message can be sent.' }
    ThreadPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Thread' }
        nextCursor: { type: string, description: 'Absent on the last page.' }

    AcceptanceInput:
      type: object
      required: [repairDays]
      properties:
        repairDays: { type: integer, minimum: 1, maximum: 30, description: 'Working days.' }
        adjustedTotalCents:
          {
            type: integer,
            format: int64,
            description: 'With tax, within 30% of the quote, bounds included.',
          }
        adjustmentReason:
          { type: string, maxLength: 500, description: 'Required when the price changes.' }
    DeclineInput:
      type: object
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/DeclineReason' }
        text: { type: string, maxLength: 500, description: 'Required with `other`.' }
        proposals:
          type: array
          description: 'Required with `damage_underestimated`.'
          maxItems: 6
          items: { $ref: '#/components/schemas/DamageProposal' }
    ReasonInput:
      type: object
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 500 }
    ShopCaseView:
      type: string
      description: |
        `inbox`: awaiting a reply, earliest deadline first. `accepted`: awaiting the driver's slot,
        newest first. `jobs`: booked or in repair, earliest slot first. `past`: every other, latest
        change first.
      enum: [inbox, accepted, jobs, past]
    ShopCaseAction:
      type: string
      description: 'What the repairer can do now.'
      enum:
        - accept
        - decline
        - release
        - receive
        - finish
        - no_show
        - cancel
        - request_price_change
        - withdraw_price_change
    Customer:
      type: object
      required: [name, phone, email]
      properties:
        name: { type: string }
        phone: { type: string }
        email: { type: string }
    ShopCase:
      type: object
      description: '`customer` is shared only by a booking on this submission.'
      required: [reference, submission, reason, city, items, events, actions, details]
      properties:
        reference: { type: string }
        submission: { $ref: '#/components/schemas/Submission' }
        reason: { $ref: '#/components/schemas/Reason' }
        city: { type: string, description: "The driver's town." }
        items:
          type: array
          description: 'As they were submitted.'
          items: { $ref: '#/components/schemas/DamageItem' }
        customer: { $ref: '#/components/schemas/Customer' }
        booking: { $ref: '#/components/schemas/Booking' }
        review: { $ref: '#/components/schemas/Review' }
        events:
          type: array
          description: 'Of this submission only, oldest first.'
          items: { $ref: '#/components/schemas/CaseEvent' }
        actions:
          type: array
          items: { $ref: '#/components/schemas/ShopCaseAction' }
        details: { $ref: '#/components/schemas/RequestDetails' }
    ShopCaseSummary:
      type: object
      required:
        [
          id,
          reference,
          status,
          reason,
          zones,
          city,
          distanceKm,
          totalCents,
          needsCheck,
          responseDeadline,
          unreadMessageCount,
          updatedAt,
          actions,
        ]
      properties:
        id: { type: string, format: uuid, description: "The submission's id." }
        reference: { type: string }
        status: { $ref: '#/components/schemas/SubmissionStatus' }
        reason: { $ref: '#/components/schemas/Reason' }
        zones:
          type: array
          items: { $ref: '#/components/schemas/ZoneSelection' }
        photo: { $ref: '#/components/schemas/Photo' }
        city: { type: string }
        distanceKm: { type: number, format: double }
        totalCents:
          {
            type: integer,
            format: int64,
            description: 'The final total, or else the agreed price with its approved changes, or else the quote.',
          }
        needsCheck: { type: boolean }
        responseDeadline: { type: string, format: date-time }
        customerName: { type: string }
        vehicle: { $ref: '#/components/schemas/VehicleInput' }
        slotStart: { type: string, format: date-time }
        unreadMessageCount: { type: integer }
        updatedAt: { type: string, format: date-time }
        actions:
          type: array
          items: { $ref: '#/components/schemas/ShopCaseAction' }
    ShopCasePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ShopCaseSummary' }
        nextCursor: { type: string, description: 'Absent on the last page.' }

    RepairerStatus:
      type: string
      enum: [pending, approved, suspended, rejected]
    Rates:
      type: object
      description: 'Hourly rates before tax.'
      required: [bodyRateCents, paintRateCents, glassRateCents, markupPct]
      properties:
        bodyRateCents: { type: integer, format: int64, minimum: 3000, maximum: 20000 }
        paintRateCents:
          {
            type: integer,
            format: int64,
            minimum: 5000,
            maximum: 30000,
            description: 'Includes paint materials.',
          }
        glassRateCents: { type: integer, format: int64, minimum: 3000, maximum: 20000 }
        markupPct:
          { type: integer, minimum: 0, maximum: 50, description: 'Added to the price of parts.' }
    ShopIdentity:
      type: object
      required: [businessName, regNumber]
      properties:
        businessName: { type: string, minLength: 1, maxLength: 100 }
        regNumber: { type: string, maxLength: 30, description: 'A SIRET, as people type it.' }
    ShopInput:
      type: object
      required:
        [
          businessName,
          regNumber,
          phone,
          address,
          postcode,
          city,
          photoKeys,
          rates,
          services,
          charterAccepted,
        ]
      properties:
        businessName: { type: string, minLength: 1, maxLength: 100 }
        regNumber: { type: string, maxLength: 30, description: 'A SIRET, as people type it.' }
        phone: { $ref: '#/components/schemas/Phone' }
        address: { type: string, minLength: 1, maxLength: 200, description: 'Number and street.' }
        postcode: { type: string, maxLength: 20 }
        city: { type: string, minLength: 1, maxLength: 100 }
        coordinates: { $ref: '#/components/schemas/Coordinates' }
        photoKeys:
          type: array
          minItems: 1
          maxItems: 6
          items: { type: string, format: uuid }
        rates: { $ref: '#/components/schemas/Rates' }
        services:
          type: array
          description: 'At least one of `bodywork`, `glass` and `appraisal`.'
          minItems: 1
          maxItems: 7
          items: { $ref: '#/components/schemas/Service' }
        charterAccepted: { type: boolean, description: 'Must be true.' }
    Shop:
      type: object
      description: '`coordinates` is present when the repairer gave its own position.'
      required:
        [
          id,
          status,
          businessName,
          regNumber,
          phone,
          address,
          postcode,
          city,
          photos,
          rates,
          services,
          hasTemplate,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/RepairerStatus' }
        statusNote:
          { type: string, description: "The curator's note on a rejection or a suspension." }
        businessName: { type: string }
        regNumber: { type: string, description: '14 digits.' }
        phone: { type: string }
        address: { type: string }
        postcode: { type: string }
        city: { type: string }
        coordinates: { $ref: '#/components/schemas/Coordinates' }
        photos:
          type: array
          items: { $ref: '#/components/schemas/Photo' }
        rates: { $ref: '#/components/schemas/Rates' }
        services:
          type: array
          items: { $ref: '#/components/schemas/Service' }
        hasTemplate: { type: boolean, description: 'The weekly template has at least one range.' }
        createdAt: { type: string, format: date-time }
    PricePreview:
      type: object
      description: 'Totals with tax.'
      required: [bumperRepaintCents, doorDentCents, windscreenCents]
      properties:
        bumperRepaintCents: { type: integer, format: int64 }
        doorDentCents: { type: integer, format: int64 }
        windscreenCents: { type: integer, format: int64 }

    TimeOfDay:
      type: string
      pattern: '^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$'
      description: In Europe/Paris.
    TemplateRange:
      type: object
      description: |
        `end` leaves room for at least one slot after `start`, on the same day. A partial slot is
        dropped.
      required: [weekday, start, end, lengthMin, capacity]
      properties:
        weekday: { type: integer, minimum: 1, maximum: 7, description: '1 is Monday.' }
        start: { $ref: '#/components/schemas/TimeOfDay' }
        end: { $ref: '#/components/schemas/TimeOfDay' }
        lengthMin: { type: integer, minimum: 30, maximum: 240 }
        capacity: { type: integer, minimum: 1, maximum: 20, description: 'Cars received per slot.' }
    TemplateInput:
      type: object
      required: [ranges]
      properties:
        ranges:
          type: array
          maxItems: 42
          items: { $ref: '#/components/schemas/TemplateRange' }
    Calendar:
      type: object
      required: [ranges, daysOff, conflicts]
      properties:
        ranges:
          type: array
          items: { $ref: '#/components/schemas/TemplateRange' }
        daysOff:
          type: array
          description: 'From today on, up to a year ahead.'
          items: { type: string, format: date }
        conflicts:
          type: array
          description: "Future bookings on a day off, outside the template's slots, or over capacity."
          items: { $ref: '#/components/schemas/ShopCaseSummary' }
    ShopSlot:
      type: object
      required: [start, end, capacity, bookedCount, blockedCount]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        capacity: { type: integer }
        bookedCount: { type: integer }
        blockedCount: { type: integer }
    ShopSlotDay:
      type: object
      required: [date, isDayOff, slots]
      properties:
        date: { type: string, format: date }
        isDayOff: { type: boolean }
        slots:
          type: array
          description: 'Those that have not ended.'
          items: { $ref: '#/components/schemas/ShopSlot' }
    ShopSlotCalendar:
      type: object
      required: [days]
      properties:
        days:
          type: array
          items: { $ref: '#/components/schemas/ShopSlotDay' }
    SlotBlockInput:
      type: object
      required: [blockedCount]
      properties:
        blockedCount:
          { type: integer, minimum: 0, maximum: 20, description: '0 removes the block.' }

    OfferInput:
      type: object
      required: [title, kind, from, to]
      properties:
        title: { type: string, minLength: 1, maxLength: 60 }
        body: { type: string, maxLength: 300 }
        kind: { $ref: '#/components/schemas/OfferKind' }
        percent:
          { type: integer, minimum: 1, maximum: 50, description: 'Required when `kind` is `pct`.' }
        amountCents:
          {
            type: integer,
            format: int64,
            minimum: 100,
            maximum: 100000,
            description: 'Before tax. Required when `kind` is `fixed`.',
          }
        from: { type: string, format: date }
        to:
          { type: string, format: date, description: 'Inclusive, and not before `from` or today.' }
    OfferStatus:
      type: string
      enum: [scheduled, running, ended]
    ShopOffer:
      type: object
      required: [offer, status]
      properties:
        offer: { $ref: '#/components/schemas/Offer' }
        status: { $ref: '#/components/schemas/OfferStatus' }
    ShopOfferPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ShopOffer' }
        nextCursor: { type: string, description: 'Absent on the last page.' }
    MonthCount:
      type: object
      required: [month, caseCount]
      properties:
        month: { type: string, format: date, description: 'Its first day.' }
        caseCount: { type: integer }
    Dashboard:
      type: object
      required:
        [
          months,
          completedCount,
          acceptedCount,
          answeredCount,
          bookedRequestCount,
          quotedRequestCount,
          ratingCount,
          starCounts,
        ]
      properties:
        months:
          type: array
          description: 'Completed cases of the last 12 months, oldest first.'
          items: { $ref: '#/components/schemas/MonthCount' }
        completedCount: { type: integer, description: 'Of all time, like the figures below.' }
        acceptedCount: { type: integer }
        answeredCount: { type: integer, description: 'Accepted, declined and timed out.' }
        averageTicketCents:
          {
            type: integer,
            format: int64,
            description: 'The mean final total. Absent without a completed case.',
          }
        bookedRequestCount: { type: integer }
        quotedRequestCount:
          { type: integer, description: "Distinct requests in which the shop's quote was shown." }
        ratingAvg: { type: number, format: double }
        ratingCount: { type: integer }
        starCounts:
          type: array
          description: 'Ratings of 1 to 5 stars.'
          minItems: 5
          maxItems: 5
          items: { type: integer }

    CharterItem:
      type: string
      enum:
        [
          active_business,
          liability_insurance,
          displayed_rates,
          extra_work_consent,
          workmanship_warranty,
          timely_reply,
        ]
    DecisionKind:
      type: string
      description: |
        `resubmit` records that a rejected repairer applied again. A curator cannot send it.
      enum: [approve, reject, suspend, reinstate, resubmit]
    DecisionInput:
      type: object
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/DecisionKind' }
        note: { type: string, maxLength: 1000, description: 'Required to reject or suspend.' }
        checklist:
          type: array
          description: 'Every item is required to approve.'
          maxItems: 6
          items: { $ref: '#/components/schemas/CharterItem' }
    Decision:
      type: object
      required: [kind, note, decidedAt]
      properties:
        kind: { $ref: '#/components/schemas/DecisionKind' }
        note: { type: string }
        curatorName: { type: string }
        decidedAt: { type: string, format: date-time }
    CuratedShop:
      type: object
      required:
        [
          shop,
          ownerName,
          ownerEmail,
          decisions,
          allowedDecisions,
          openSubmissionCount,
          bookingCount,
        ]
      properties:
        shop: { $ref: '#/components/schemas/Shop' }
        ownerName: { type: string }
        ownerEmail: { type: string }
        decisions:
          type: array
          description: 'Newest first.'
          items: { $ref: '#/components/schemas/Decision' }
        allowedDecisions:
          type: array
          items: { $ref: '#/components/schemas/DecisionKind' }
        openSubmissionCount:
          {
            type: integer,
            description: 'Awaiting and accepted submissions, which a suspension declines.',
          }
        bookingCount:
          {
            type: integer,
            description: 'Booked and in-repair cases, which a suspension leaves standing.',
          }
    CuratedShopSummary:
      type: object
      required: [id, status, businessName, regNumber, postcode, city, statusChangedAt]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/RepairerStatus' }
        businessName: { type: string }
        regNumber: { type: string }
        postcode: { type: string }
        city: { type: string }
        statusChangedAt: { type: string, format: date-time }
    CuratedShopPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/CuratedShopSummary' }
        nextCursor: { type: string, description: 'Absent on the last page.' }

    ArticleCategory:
      type: string
      enum: [sell, maintain, accident_report, safety, fault_sharing]
    ArticleInput:
      type: object
      required: [category, language, title, bodyMarkdown, published]
      properties:
        category: { $ref: '#/components/schemas/ArticleCategory' }
        language: { $ref: '#/components/schemas/Language' }
        title: { type: string, minLength: 1, maxLength: 120 }
        bodyMarkdown: { type: string, minLength: 1, maxLength: 20000 }
        published: { type: boolean }
    Article:
      type: object
      required: [id, category, language, title, bodyMarkdown, published, updatedAt]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/ArticleCategory' }
        language: { $ref: '#/components/schemas/Language' }
        title: { type: string }
        bodyMarkdown: { type: string }
        published: { type: boolean }
        updatedAt: { type: string, format: date-time }
    ArticlePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Article' }
        nextCursor: { type: string, description: 'Absent on the last page.' }
    WeatherCondition:
      type: string
      enum: [clear, partly_cloudy, cloudy, fog, rain, snow, hail, thunderstorm]
    ForecastDay:
      type: object
      required: [date, condition, minTemperature, maxTemperature, precipitationProbability]
      properties:
        date: { type: string, format: date }
        condition: { $ref: '#/components/schemas/WeatherCondition' }
        minTemperature: { type: number, format: double, description: 'In degrees Celsius.' }
        maxTemperature: { type: number, format: double }
        precipitationProbability: { type: integer, minimum: 0, maximum: 100 }
    Weather:
      type: object
      required: [location, days, importedAt]
      properties:
        location: { $ref: '#/components/schemas/Location' }
        days:
          type: array
          minItems: 1
          maxItems: 14
          items: { $ref: '#/components/schemas/ForecastDay' }
        importedAt: { type: string, format: date-time }

    QuoteSearch:
      type: object
      description: 'The latest search for quotes.'
      required: [sort, services, radiusKm]
      properties:
        sort: { $ref: '#/components/schemas/QuoteSort' }
        services:
          type: array
          items: { $ref: '#/components/schemas/Service' }
        radiusKm: { $ref: '#/components/schemas/RadiusKm' }
    Region:
      type: object
      description: 'Where the model found the damage, from 0 to 1 across the stored photo.'
      required: [x0, y0, x1, y1]
      properties:
        x0: { type: number, format: double }
        y0: { type: number, format: double }
        x1: { type: number, format: double }
        y1: { type: number, format: double }
    QualityIssue:
      type: string
      enum: [blurred, dark]
    VehicleClass:
      type: string
      description: 'Multiplies part prices by 0.8, 1, 1.25 or 1.7. It is `compact` when omitted.'
      enum: [city, compact, suv, premium]
    RequestDetails:
      type: object
      properties:
        vehicleMake: { type: string, maxLength: 50 }
        vehicleModel: { type: string, maxLength: 50 }
        vehicleClass: { $ref: '#/components/schemas/VehicleClass' }
        completionDeadline:
          {
            type: string,
            format: date,
            description: 'When the driver needs the car back. A new value is today or later.',
          }
    ItemShare:
      type: object
      required: [itemId, zone, amountCents]
      properties:
        itemId: { type: string, format: uuid }
        zone: { $ref: '#/components/schemas/Zone' }
        glassPanel: { $ref: '#/components/schemas/GlassPanel' }
        amountCents:
          {
            type: integer,
            format: int64,
            description: 'With tax and its part of the offer. 0 when another item on its panel is priced instead.',
          }
        totalWithoutCents:
          {
            type: integer,
            format: int64,
            description: 'The total if the item is dropped. Absent for the only item.',
          }
    PriceChangeStatus:
      type: string
      description: 'The repairer can withdraw a pending change, which lapses when its case is closed.'
      enum: [pending, approved, refused, withdrawn, lapsed]
    PriceChangeInput:
      type: object
      required: [amountCents, reason, photoKeys]
      properties:
        amountCents:
          {
            type: integer,
            format: int64,
            minimum: 100,
            maximum: 1000000,
            description: 'The extra amount, with tax.',
          }
        reason: { type: string, minLength: 1, maxLength: 500 }
        photoKeys:
          type: array
          description: 'Of purpose `message`.'
          minItems: 1
          maxItems: 3
          items: { type: string, format: uuid }
    PriceChange:
      type: object
      required: [id, status, amountCents, reason, photos, createdAt]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/PriceChangeStatus' }
        amountCents: { type: integer, format: int64 }
        reason: { type: string }
        photos:
          type: array
          items: { $ref: '#/components/schemas/Photo' }
        createdAt: { type: string, format: date-time }
        answeredAt: { type: string, format: date-time }
    PriceChangeAnswer:
      type: object
      required: [approved]
      properties:
        approved: { type: boolean }
    CompletionInput:
      type: object
      properties:
        finalTotalCents:
          {
            type: integer,
            format: int64,
            minimum: 0,
            description: 'With tax. It is `maximumFinalTotalCents` when omitted.',
          }
        afterPhotoKeys:
          type: array
          description: 'Of purpose `message`.'
          maxItems: 3
          items: { type: string, format: uuid }
        labels:
          type: array
          description: 'The type and severity that the repairer confirms or corrects.'
          maxItems: 6
          items: { $ref: '#/components/schemas/DamageProposal' }
