openapi: 3.0.3
info:
  title: Liftreel API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: getAccount
      tags:
      - account
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: updateAccount
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteAccount
      tags:
      - account
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /account/cloud-copies:
    delete:
      operationId: removeCloudCopies
      tags:
      - account
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /account/email-verification:
    post:
      operationId: requestEmailVerification
      description: E-mails a code to the account's address.
      tags:
      - account
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /account/email-verification/confirm:
    post:
      operationId: confirmEmailVerification
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailVerificationConfirmRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /account/storage:
    get:
      operationId: getStorageUsage
      tags:
      - account
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StorageUsage'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      description: E-mails a code to a verified address. The response is the same
        for any address.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      description: Sets the password, revokes every session and signs this device
        in.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetConfirmRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthSession'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/refresh:
    post:
      operationId: refreshSession
      description: Issues new tokens, or responds with 401 `invalid_token` or `account_deleted`.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthSession'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/signin:
    post:
      operationId: signIn
      description: Signs a device in. Bad credentials are 401 `invalid_credentials`.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthSession'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/signout:
    post:
      operationId: signOut
      description: Revokes this device's tokens and closes its WebSocket.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/signup:
    post:
      operationId: signUp
      description: Creates an account and signs it in. A duplicate address is 409
        `email_taken`.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthSession'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /clips/{id}:
    get:
      operationId: getClip
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clips
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clip'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: createClip
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClipCreateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clip'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clip'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: updateClip
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedClipUpdateRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clip'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteClip
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clips
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /clips/{id}/download-url:
    get:
      operationId: getDownloadUrl
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clips
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OriginalDownload'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /clips/{id}/upload-url:
    post:
      operationId: createUploadUrl
      description: 'Error codes: already_uploaded, clip_too_large, clip_too_long,
        quota_exceeded.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UploadUrlInputRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadTarget'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /clips/{id}/uploaded:
    post:
      operationId: completeUpload
      description: |-
        Idempotent, so a restarted app can ask whether its upload arrived.

        Error codes: upload_missing, upload_incomplete, storage_unavailable.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clips
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clip'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /collections/{id}:
    get:
      operationId: getCollection
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - collections
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Collection'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: createCollection
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - collections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CollectionCreateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Collection'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Collection'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: updateCollection
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - collections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCollectionUpdateRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Collection'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteCollection
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - collections
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /health:
    get:
      operationId: getHealth
      description: Liveness probe. It queries no dependency.
      tags:
      - health
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /notifications:
    get:
      operationId: listNotifications
      description: The latest 100 notifications, newest first.
      tags:
      - notifications
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationList'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadNotificationsRequest'
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /poster-urls:
    post:
      operationId: getPosterUrls
      description: Omits clips that have no poster for their current trim.
      tags:
      - poster-urls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PosterUrlsInputRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PosterUrls'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /sync:
    get:
      operationId: getSyncPage
      description: Changes after `cursor`. A page also repeats rows of later pages
        that it references.
      parameters:
      - in: query
        name: cursor
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          default: 0
      tags:
      - sync
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPage'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /tags/{id}:
    get:
      operationId: getTag
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tags
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tag'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: createTag
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tags
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TagInputRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tag'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tag'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: updateTag
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tags
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTagInputRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tag'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteTag
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tags
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        '503':
          description: A dependency is unavailable. The request can be retried.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
components:
  schemas:
    AccountChangedMessage:
      type: object
      description: The result of GET /account has changed.
      properties:
        type:
          enum:
          - accountChanged
          type: string
          x-spec-enum-id: ed01a8d6efa6ebeb
      required:
      - type
    AuthMessage:
      type: object
      description: The first message of a connection. `token` is an access token.
      properties:
        type:
          enum:
          - auth
          type: string
          x-spec-enum-id: 0cbbcf0a1db10da4
        token:
          type: string
      required:
      - token
      - type
    AuthSession:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - accessToken
      - refreshToken
      - user
    ClientMessage:
      oneOf:
      - $ref: '#/components/schemas/AuthMessage'
      - $ref: '#/components/schemas/PingMessage'
      discriminator:
        propertyName: type
        mapping:
          auth: '#/components/schemas/AuthMessage'
          ping: '#/components/schemas/PingMessage'
    Clip:
      type: object
      properties:
        fingerprint:
          type: string
          nullable: true
          maxLength: 200
        recordedAt:
          type: string
          format: date-time
        isDateEstimated:
          type: boolean
        sessionDate:
          type: string
          format: date
        durationSec:
          type: number
          format: double
          minimum: 0
        width:
          type: integer
          maximum: 65535
          minimum: 0
        height:
          type: integer
          maximum: 65535
          minimum: 0
        isPR:
          type: boolean
        isFavorite:
          type: boolean
        liked:
          type: boolean
        weight:
          type: number
          format: double
          maximum: 2000
          minimum: 0.01
          nullable: true
        weightUnit:
          enum:
          - kg
          - lb
          - null
          type: string
          x-spec-enum-id: d70e09bdb2435066
          nullable: true
        reps:
          type: integer
          maximum: 999
          minimum: 1
          nullable: true
        note:
          type: string
          maxLength: 300
        trimStartSec:
          type: number
          format: double
          minimum: 0
          nullable: true
        trimEndSec:
          type: number
          format: double
          minimum: 0
          nullable: true
        tagIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20000
        id:
          type: string
          format: uuid
        cloudState:
          enum:
          - none
          - processing
          - backedUp
          - failed
          type: string
          x-spec-enum-id: 0b33ce8b94f30b0e
        cloudFailureCode:
          enum:
          - not_a_video
          - video_truncated
          - clip_too_long
          - processing_failed
          - null
          type: string
          x-spec-enum-id: 29a4a0a6ddb66d22
          nullable: true
        shared:
          type: boolean
        isSharedDirectly:
          type: boolean
        sharedAt:
          type: string
          format: date-time
          nullable: true
          description: Null until friends can play the clip.
        moderationState:
          enum:
          - visible
          - underReview
          - removed
          type: string
          x-spec-enum-id: 62df437a3c75c1bb
      required:
      - cloudFailureCode
      - cloudState
      - durationSec
      - fingerprint
      - height
      - id
      - isDateEstimated
      - isFavorite
      - isPR
      - isSharedDirectly
      - liked
      - moderationState
      - note
      - recordedAt
      - reps
      - sessionDate
      - shared
      - sharedAt
      - tagIds
      - trimEndSec
      - trimStartSec
      - weight
      - weightUnit
      - width
    ClipCreateRequest:
      type: object
      properties:
        fingerprint:
          type: string
          nullable: true
          minLength: 1
          maxLength: 200
        recordedAt:
          type: string
          format: date-time
        isDateEstimated:
          type: boolean
        sessionDate:
          type: string
          format: date
        durationSec:
          type: number
          format: double
          minimum: 0
        width:
          type: integer
          maximum: 65535
          minimum: 0
        height:
          type: integer
          maximum: 65535
          minimum: 0
        isPR:
          type: boolean
        isFavorite:
          type: boolean
        liked:
          type: boolean
        weight:
          type: number
          format: double
          maximum: 2000
          minimum: 0.01
          nullable: true
        weightUnit:
          enum:
          - kg
          - lb
          - null
          type: string
          x-spec-enum-id: d70e09bdb2435066
          nullable: true
        reps:
          type: integer
          maximum: 999
          minimum: 1
          nullable: true
        note:
          type: string
          maxLength: 300
        trimStartSec:
          type: number
          format: double
          minimum: 0
          nullable: true
        trimEndSec:
          type: number
          format: double
          minimum: 0
          nullable: true
        tagIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20000
      required:
      - durationSec
      - recordedAt
      - sessionDate
    Collection:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        kind:
          enum:
          - highlight
          - transformation
          type: string
          x-spec-enum-id: 17723c94d453b7d1
        clipIds:
          type: array
          items:
            type: string
            format: uuid
        updatedAt:
          type: string
          format: date-time
        shared:
          type: boolean
      required:
      - clipIds
      - id
      - kind
      - name
      - shared
      - updatedAt
    CollectionCreateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        kind:
          enum:
          - highlight
          - transformation
          type: string
          x-spec-enum-id: 17723c94d453b7d1
        clipIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20000
        updatedAt:
          type: string
          format: date-time
      required:
      - kind
      - name
    EmailVerificationConfirmRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
      required:
      - code
    ErrorMessage:
      type: object
      description: The previous client message was rejected.
      properties:
        type:
          enum:
          - error
          type: string
          x-spec-enum-id: dec3cdc527ff75af
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
      - type
    NoticeMessage:
      type: object
      description: A push message. GET /notifications has a new or changed item.
      properties:
        type:
          enum:
          - notice
          type: string
          x-spec-enum-id: b177744353262f5f
        title:
          type: string
        body:
          type: string
      required:
      - body
      - title
      - type
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        actorId:
          type: string
          format: uuid
        actorName:
          type: string
        clipId:
          type: string
          format: uuid
        reactionKind:
          enum:
          - like
          - fire
          - strong
          - clap
          type: string
          x-spec-enum-id: 47e7512beb33f474
        createdAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
          nullable: true
      required:
      - actorId
      - actorName
      - clipId
      - createdAt
      - id
      - reactionKind
      - readAt
    NotificationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        unreadCount:
          type: integer
      required:
      - results
      - unreadCount
    NotificationsChangedMessage:
      type: object
      description: Notifications were read or deleted.
      properties:
        type:
          enum:
          - notificationsChanged
          type: string
          x-spec-enum-id: 16eca115a50f4b0b
      required:
      - type
    OriginalDownload:
      type: object
      properties:
        url:
          type: string
          format: uri
        expiresAt:
          type: string
          format: date-time
        fileName:
          type: string
        sizeBytes:
          type: integer
      required:
      - expiresAt
      - fileName
      - sizeBytes
      - url
    PasswordResetConfirmRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
        password:
          type: string
          minLength: 8
          maxLength: 128
      required:
      - code
      - email
      - password
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    PatchedClipUpdateRequest:
      type: object
      properties:
        fingerprint:
          type: string
          nullable: true
          minLength: 1
          maxLength: 200
        recordedAt:
          type: string
          format: date-time
        isDateEstimated:
          type: boolean
        sessionDate:
          type: string
          format: date
        durationSec:
          type: number
          format: double
          minimum: 0
        width:
          type: integer
          maximum: 65535
          minimum: 0
        height:
          type: integer
          maximum: 65535
          minimum: 0
        isPR:
          type: boolean
        isFavorite:
          type: boolean
        liked:
          type: boolean
        weight:
          type: number
          format: double
          maximum: 2000
          minimum: 0.01
          nullable: true
        weightUnit:
          enum:
          - kg
          - lb
          - null
          type: string
          x-spec-enum-id: d70e09bdb2435066
          nullable: true
        reps:
          type: integer
          maximum: 999
          minimum: 1
          nullable: true
        note:
          type: string
          maxLength: 300
        trimStartSec:
          type: number
          format: double
          minimum: 0
          nullable: true
        trimEndSec:
          type: number
          format: double
          minimum: 0
          nullable: true
        addTagIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20000
        removeTagIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20000
    PatchedCollectionUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        addClipIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20000
        removeClipIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20000
        clipOrder:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20000
    PatchedProfileRequest:
      type: object
      description: The account fields that the user edits.
      properties:
        displayName:
          type: string
          minLength: 2
          maxLength: 30
        units:
          enum:
          - kg
          - lb
          type: string
          x-spec-enum-id: d70e09bdb2435066
        styles:
          type: array
          items:
            enum:
            - powerlifting
            - olympicLifting
            - bodybuilding
            - crossfit
            type: string
            x-spec-enum-id: 8141d3cedccfe468
        goals:
          type: string
          maxLength: 200
        backupEnabled:
          type: boolean
        backupWifiOnly:
          type: boolean
        reminderEnabled:
          type: boolean
        reminderDay:
          type: integer
          maximum: 6
          minimum: 0
          description: 0 is Sunday.
        reminderTime:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
    PatchedTagInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 30
    PingMessage:
      type: object
      properties:
        type:
          enum:
          - ping
          type: string
          x-spec-enum-id: d564bd0b309a557a
      required:
      - type
    PongMessage:
      type: object
      properties:
        type:
          enum:
          - pong
          type: string
          x-spec-enum-id: ecb397a11046cf26
        serverTime:
          type: string
          format: date-time
      required:
      - serverTime
      - type
    PosterUrl:
      type: object
      properties:
        clipId:
          type: string
          format: uuid
        url:
          type: string
          format: uri
        expiresAt:
          type: string
          format: date-time
        timeSec:
          type: number
          format: double
          description: The trim start, or 0.
      required:
      - clipId
      - expiresAt
      - timeSec
      - url
    PosterUrls:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PosterUrl'
      required:
      - results
    PosterUrlsInputRequest:
      type: object
      properties:
        clipIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
      required:
      - clipIds
    ReadNotificationsRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          description: Omit to mark every notification as read.
          maxItems: 100
    ReadyMessage:
      type: object
      description: The connection is authenticated and receives events from now on.
      properties:
        type:
          enum:
          - ready
          type: string
          x-spec-enum-id: d28c4d24a671a61e
        serverTime:
          type: string
          format: date-time
      required:
      - serverTime
      - type
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refreshToken
    ServerMessage:
      oneOf:
      - $ref: '#/components/schemas/ReadyMessage'
      - $ref: '#/components/schemas/PongMessage'
      - $ref: '#/components/schemas/ErrorMessage'
      - $ref: '#/components/schemas/NoticeMessage'
      - $ref: '#/components/schemas/AccountChangedMessage'
      - $ref: '#/components/schemas/NotificationsChangedMessage'
      - $ref: '#/components/schemas/SyncMessage'
      discriminator:
        propertyName: type
        mapping:
          ready: '#/components/schemas/ReadyMessage'
          pong: '#/components/schemas/PongMessage'
          error: '#/components/schemas/ErrorMessage'
          notice: '#/components/schemas/NoticeMessage'
          accountChanged: '#/components/schemas/AccountChangedMessage'
          notificationsChanged: '#/components/schemas/NotificationsChangedMessage'
          sync: '#/components/schemas/SyncMessage'
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    SignUpRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 8
          maxLength: 128
      required:
      - email
      - password
    StorageUsage:
      type: object
      properties:
        usedBytes:
          type: integer
        quotaBytes:
          type: integer
        backedUpClipCount:
          type: integer
        sharedClipCount:
          type: integer
        maxClipBytes:
          type: integer
        maxClipDurationSec:
          type: integer
      required:
      - backedUpClipCount
      - maxClipBytes
      - maxClipDurationSec
      - quotaBytes
      - sharedClipCount
      - usedBytes
    SyncMessage:
      type: object
      description: The library changed. A device whose cursor is below `revision`
        should call GET /sync.
      properties:
        type:
          enum:
          - sync
          type: string
          x-spec-enum-id: 5a284ce48126287f
        revision:
          type: integer
      required:
      - revision
      - type
    SyncPage:
      type: object
      properties:
        tags:
          type: array
          items:
            $ref: '#/components/schemas/Tag'
        clips:
          type: array
          items:
            $ref: '#/components/schemas/Clip'
        collections:
          type: array
          items:
            $ref: '#/components/schemas/Collection'
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/Tombstone'
        cursor:
          type: integer
        hasMore:
          type: boolean
        syncEpoch:
          type: integer
      required:
      - clips
      - collections
      - cursor
      - hasMore
      - syncEpoch
      - tags
      - tombstones
    Tag:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    TagInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 30
      required:
      - name
    Tombstone:
      type: object
      properties:
        type:
          enum:
          - tag
          - clip
          - collection
          type: string
          x-spec-enum-id: 6d55c686ffef97ef
        id:
          type: string
          format: uuid
      required:
      - id
      - type
    UploadTarget:
      type: object
      properties:
        url:
          type: string
          format: uri
        headers:
          type: object
          additionalProperties:
            type: string
        expiresAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - headers
      - url
    UploadUrlInputRequest:
      type: object
      properties:
        sizeBytes:
          type: integer
          minimum: 1
        contentType:
          type: string
          minLength: 1
          maxLength: 100
          pattern: ^video/[a-zA-Z0-9.+-]+$
      required:
      - contentType
      - sizeBytes
    User:
      type: object
      description: The signed-in user's own account.
      properties:
        displayName:
          type: string
          description: Empty until onboarding is complete.
        units:
          enum:
          - kg
          - lb
          type: string
          x-spec-enum-id: d70e09bdb2435066
        styles:
          type: array
          items:
            enum:
            - powerlifting
            - olympicLifting
            - bodybuilding
            - crossfit
            type: string
            x-spec-enum-id: 8141d3cedccfe468
        goals:
          type: string
          maxLength: 200
        backupEnabled:
          type: boolean
        backupWifiOnly:
          type: boolean
        reminderEnabled:
          type: boolean
        reminderDay:
          type: integer
          maximum: 6
          minimum: 0
          description: 0 is Sunday.
        reminderTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        id:
          type: string
          format: uuid
        email:
          type: string
        emailVerified:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - backupEnabled
      - backupWifiOnly
      - createdAt
      - displayName
      - email
      - emailVerified
      - goals
      - id
      - reminderDay
      - reminderEnabled
      - reminderTime
      - styles
      - units
    ApiError:
      type: object
      properties:
        code:
          type: string
          description: Machine-readable cause.
        message:
          type: string
          description: Text that can be shown to the user.
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Messages by request field.
        existingId:
          type: string
          format: uuid
          description: With status 409, the row that the request duplicates.
      required:
      - code
      - message
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
