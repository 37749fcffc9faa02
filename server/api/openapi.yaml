openapi: 3.0.3
info:
  title: Gabay Halal API
  version: 1.0.0
  description: >-
    Serves the published directory and accepts submissions. No call needs
    authentication, and no call takes the user's position.
paths:
  /directory/version:
    get:
      operationId: getDirectoryVersion
      summary: Describe the latest published directory
      responses:
        '200':
          description: The latest version.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DirectoryVersion' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /directory/snapshot:
    get:
      operationId: getDirectorySnapshot
      summary: Download the latest published directory
      responses:
        '200':
          description: The snapshot, gzip-encoded when the client accepts gzip.
          headers:
            ETag:
              schema: { type: string }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Snapshot' }
        '304':
          description: If-None-Match holds the ETag of the latest snapshot.
        '503': { $ref: '#/components/responses/Unavailable' }
  /submissions:
    post:
      operationId: createSubmission
      summary: Submit a new place or a correction for review
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Submission' }
      responses:
        '201':
          description: The submission is committed. A repeated id changes nothing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubmissionReceipt' }
        '400': { $ref: '#/components/responses/Refused' }
        '413': { $ref: '#/components/responses/Refused' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process serves requests
      responses:
        '200':
          description: The process is serving, with or without its database.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
components:
  responses:
    Refused:
      description: The request is invalid or its body exceeds 64 KB. Do not retry it.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    Unavailable:
      description: >-
        Nothing is published, the database is unreachable or the rate limit is
        exceeded. Retry later.
      headers:
        Retry-After:
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
  schemas:
    Category:
      type: string
      enum: [food, mosque, stay, business]
    Badge:
      type: string
      enum: [all_halal, halal_options, muslim_owned, vegetarian]
    Prayer:
      type: string
      enum: [fajr, dhuhr, asr, maghrib, isha, jumuah]
    Province:
      type: string
      description: The 82 provinces and Metro Manila.
      enum:
        - Abra
        - Agusan del Norte
        - Agusan del Sur
        - Aklan
        - Albay
        - Antique
        - Apayao
        - Aurora
        - Basilan
        - Bataan
        - Batanes
        - Batangas
        - Benguet
        - Biliran
        - Bohol
        - Bukidnon
        - Bulacan
        - Cagayan
        - Camarines Norte
        - Camarines Sur
        - Camiguin
        - Capiz
        - Catanduanes
        - Cavite
        - Cebu
        - Cotabato
        - Davao de Oro
        - Davao del Norte
        - Davao del Sur
        - Davao Occidental
        - Davao Oriental
        - Dinagat Islands
        - Eastern Samar
        - Guimaras
        - Ifugao
        - Ilocos Norte
        - Ilocos Sur
        - Iloilo
        - Isabela
        - Kalinga
        - La Union
        - Laguna
        - Lanao del Norte
        - Lanao del Sur
        - Leyte
        - Maguindanao del Norte
        - Maguindanao del Sur
        - Marinduque
        - Masbate
        - Metro Manila
        - Misamis Occidental
        - Misamis Oriental
        - Mountain Province
        - Negros Occidental
        - Negros Oriental
        - Northern Samar
        - Nueva Ecija
        - Nueva Vizcaya
        - Occidental Mindoro
        - Oriental Mindoro
        - Palawan
        - Pampanga
        - Pangasinan
        - Quezon
        - Quirino
        - Rizal
        - Romblon
        - Samar
        - Sarangani
        - Siquijor
        - Sorsogon
        - South Cotabato
        - Southern Leyte
        - Sultan Kudarat
        - Sulu
        - Surigao del Norte
        - Surigao del Sur
        - Tarlac
        - Tawi-Tawi
        - Zambales
        - Zamboanga del Norte
        - Zamboanga del Sur
        - Zamboanga Sibugay
    PlaceId:
      type: string
      description: Permanent. Reminders and saved places refer to it.
      pattern: '^[A-Za-z0-9][A-Za-z0-9_.:-]{0,99}$'
    Latitude:
      type: number
      format: double
      minimum: 4
      maximum: 22
    Longitude:
      type: number
      format: double
      minimum: 114
      maximum: 127
    HttpsUrl:
      type: string
      maxLength: 500
      pattern: '^https://[^\s\x00-\x1f\x7f/?#@\\.:][^\s\x00-\x1f\x7f/?#@\\]*\.[^\s\x00-\x1f\x7f/?#@\\]{2,}([/?#][^\s\x00-\x1f\x7f]*)?$'
    ClockTime:
      type: string
      description: HH:mm in Asia/Manila.
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
      # The inclusive bounds of each prayer's iqamah anywhere in the Philippines.
      # Each spans under 12 hours, so it also resolves a time without AM or PM.
      x-plausible-ranges:
        fajr: ['03:00', '07:00']
        dhuhr: ['11:00', '15:30']
        asr: ['14:00', '18:30']
        maghrib: ['17:00', '19:45']
        isha: ['18:00', '23:59']
        jumuah: ['11:00', '15:30']
    OffsetMinutes:
      type: integer
      description: Minutes after the calculated prayer time.
      minimum: 0
      maximum: 120
    SessionIndex:
      type: integer
      description: Distinguishes the Jumu'ah sessions of one mosque. Absent means 0.
      minimum: 0
      maximum: 4
    Place:
      type: object
      required:
        - id
        - category
        - subcategory
        - name
        - address
        - city
        - province
        - lat
        - lng
        - badges
        - sourceLabel
        - sourceCheckedAt
        - tags
        - updatedAt
      properties:
        id: { $ref: '#/components/schemas/PlaceId' }
        category: { $ref: '#/components/schemas/Category' }
        subcategory:
          type: string
          description: A snake_case word such as restaurant or guest_house, or empty.
        name: { type: string }
        address: { type: string, description: Empty when unknown. }
        city: { type: string, description: Empty when unknown. }
        province: { $ref: '#/components/schemas/Province' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        phone:
          type: string
          description: E.164 numbers separated by ";".
        website: { $ref: '#/components/schemas/HttpsUrl' }
        facebook: { $ref: '#/components/schemas/HttpsUrl' }
        badges:
          type: array
          items: { $ref: '#/components/schemas/Badge' }
        halalStatement: { type: string }
        sourceLabel: { type: string }
        sourceCheckedAt: { type: string, format: date }
        hoursText: { type: string }
        tags:
          type: array
          items: { type: string }
        updatedAt: { type: string, format: date-time }
    IqamahTime:
      type: object
      description: >-
        Has exactly one of time and offsetMinutes. Where rows overlap, the
        shorter validity range wins, then the later validFrom.
      required: [placeId, prayer, days, validFrom]
      properties:
        placeId: { $ref: '#/components/schemas/PlaceId' }
        prayer: { $ref: '#/components/schemas/Prayer' }
        time: { $ref: '#/components/schemas/ClockTime' }
        offsetMinutes: { $ref: '#/components/schemas/OffsetMinutes' }
        sessionIndex: { $ref: '#/components/schemas/SessionIndex' }
        days:
          type: array
          description: Weekdays. 0 is Sunday.
          minItems: 1
          items: { type: integer, minimum: 0, maximum: 6 }
        validFrom: { type: string, format: date }
        validTo: { type: string, format: date, description: Inclusive. }
    DirectoryVersion:
      type: object
      required: [version, publishedAt, placeCount]
      properties:
        version: { type: integer, minimum: 1 }
        publishedAt: { type: string, format: date-time }
        placeCount: { type: integer, minimum: 1 }
    Snapshot:
      type: object
      required: [meta, places, iqamahTimes, placeRedirects]
      properties:
        meta: { $ref: '#/components/schemas/DirectoryVersion' }
        places:
          type: array
          items: { $ref: '#/components/schemas/Place' }
        iqamahTimes:
          type: array
          items: { $ref: '#/components/schemas/IqamahTime' }
        placeRedirects:
          type: object
          description: Maps the id of a merged place to the id that was kept.
          additionalProperties: { $ref: '#/components/schemas/PlaceId' }
    SubmissionKind:
      type: string
      enum: [new, correction]
    ReportType:
      type: string
      enum: [closed, not_halal]
    SubmissionPayload:
      type: object
      description: >-
        The place as the submitter describes it. In a correction, an absent text
        field or badge list means empty; absent subcategory, tags, lat and lng
        mean unchanged. lat and lng come together. sourceLabel is required when
        badges is not empty.
      required: [category, name, province]
      properties:
        category: { $ref: '#/components/schemas/Category' }
        subcategory: { type: string, maxLength: 60 }
        name: { type: string, minLength: 2, maxLength: 120 }
        address: { type: string, maxLength: 300 }
        city: { type: string, maxLength: 80 }
        province: { $ref: '#/components/schemas/Province' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        phone:
          type: string
          description: Numbers separated by ";", each +63 or 0 followed by 9 or 10 digits.
          maxLength: 200
          pattern: '^\(?(\+63|0)([ ().-]*[0-9]){9,10}(; ?\(?(\+63|0)([ ().-]*[0-9]){9,10})*$'
        website: { $ref: '#/components/schemas/HttpsUrl' }
        facebook: { $ref: '#/components/schemas/HttpsUrl' }
        badges:
          type: array
          uniqueItems: true
          items: { $ref: '#/components/schemas/Badge' }
        halalStatement: { type: string, maxLength: 1000 }
        sourceLabel: { type: string, maxLength: 200 }
        hoursText: { type: string, maxLength: 500 }
        tags:
          type: array
          maxItems: 30
          items: { type: string, maxLength: 60 }
    SubmittedIqamahTime:
      type: object
      description: >-
        Has exactly one of time and offsetMinutes. It corrects the rule in
        effect or, without one, applies to every day (Fridays for jumuah).
      required: [prayer]
      properties:
        prayer: { $ref: '#/components/schemas/Prayer' }
        time: { $ref: '#/components/schemas/ClockTime' }
        offsetMinutes: { $ref: '#/components/schemas/OffsetMinutes' }
        sessionIndex: { $ref: '#/components/schemas/SessionIndex' }
    Submission:
      type: object
      required: [id, kind, payload, consent, createdAt]
      properties:
        id:
          type: string
          description: A UUID that the client generates.
          pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
        kind: { $ref: '#/components/schemas/SubmissionKind' }
        placeId: { $ref: '#/components/schemas/PlaceId' }
        directoryVersion:
          type: integer
          description: The version from which a correction was prefilled.
          minimum: 1
          maximum: 2147483647
        payload: { $ref: '#/components/schemas/SubmissionPayload' }
        iqamahTimes:
          type: array
          description: Only the times that the submitter entered or changed.
          maxItems: 10
          items: { $ref: '#/components/schemas/SubmittedIqamahTime' }
        reportType: { $ref: '#/components/schemas/ReportType' }
        note: { type: string, maxLength: 2000 }
        email:
          type: string
          maxLength: 254
          pattern: '^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$'
        consent: { type: boolean, enum: [true] }
        createdAt: { type: string, format: date-time }
    SubmissionReceipt:
      type: object
      required: [id]
      properties:
        id: { type: string }
    Health:
      type: object
      required: [databaseReachable]
      properties:
        databaseReachable: { type: boolean }
        directoryVersion: { type: integer }
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - body_too_large
        - not_found
        - not_published
        - rate_limited
        - unavailable
        - internal
    ApiError:
      type: object
      required: [code, message, fields]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        fields:
          type: array
          description: Paths of the invalid fields, such as payload.name.
          items: { type: string }
