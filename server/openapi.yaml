openapi: 3.0.3
info:
  title: Liftreel API
  version: 1.0.0
paths:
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
    PatchedTagInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 30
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
