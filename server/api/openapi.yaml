openapi: 3.0.3
info:
  title: Galbe API
  version: 0.1.0
  description: |
    Bodies are camelCase JSON. Money is in integer euro cents, with the suffix `Cents`. Instants are
    RFC 3339; dates are calendar days in Europe/Paris. Every error is `application/problem+json` with
    a stable `code`. A resource that belongs to another caller answers 404, like one that does not exist.
security:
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
        64 megapixels), 415 `media_unsupported`, 422 `not_a_vehicle`, 503 `server_busy`.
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

components:
  securitySchemes:
    deviceId:
      type: apiKey
      in: header
      name: X-Device-Id
      description: A guest's credential, a random UUID. A missing or malformed one is 401 `unauthenticated`.

  parameters:
    RequestId: { name: requestId, in: path, required: true, schema: { type: string, format: uuid } }
    RepairerId:
      { name: repairerId, in: path, required: true, schema: { type: string, format: uuid } }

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

  schemas:
    Problem:
      type: object
      required: [status, title, code]
      properties:
        status: { type: integer }
        title: { type: string }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string, description: Technical English. The app translates `code` instead. }
        fields:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
    ProblemCode:
      type: string
      enum:
        - body_too_large
        - internal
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
        - server_busy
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
      enum: [required, invalid, too_short, too_long, out_of_range, duplicate, not_found]

    MediaPurpose:
      type: string
      enum: [damage]
    Photo:
      type: object
      required: [key, url, width, height]
      properties:
        key: { type: string, format: uuid }
        url: { type: string, description: A path relative to the API's address. }
        width: { type: integer }
        height: { type: integer }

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
      required: [id, version, reason, status, items, createdAt, expiresAt]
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
