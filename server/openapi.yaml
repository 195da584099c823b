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
  /blocks:
    get:
      operationId: listBlocks
      description: The users whom the caller blocked, newest first.
      tags:
      - blocks
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockList'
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
  /blocks/{userId}:
    put:
      operationId: blockUser
      description: Blocks a user with whom the caller is or was paired, and ends their
        friendship.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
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
    delete:
      operationId: unblockUser
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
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
      - in: query
        name: syncEpoch
        schema:
          type: integer
          minimum: 0
        description: The epoch of the last pull. An outdated one gets 409 `sync_epoch_changed`.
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
  /clips/{id}/play-url:
    get:
      operationId: getPlayUrl
      description: The owner receives the whole clip; a friend, the trimmed range.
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
                $ref: '#/components/schemas/PlayUrl'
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
  /clips/{id}/reaction:
    put:
      operationId: setReaction
      description: Sets or replaces the caller's reaction to a friend's clip.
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
              $ref: '#/components/schemas/SetReactionRequest'
        required: true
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
    delete:
      operationId: removeReaction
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
  /clips/{id}/reactions:
    get:
      operationId: listReactions
      description: Who reacted, newest first. Owner only.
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
                $ref: '#/components/schemas/ReactionList'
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
  /clips/{id}/share:
    put:
      operationId: shareClip
      description: 'Friends see the clip once its video is processed. Error code:
        `clip_removed`.'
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
    delete:
      operationId: unshareClip
      description: Makes the clip private, also inside shared collections.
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
  /clips/{id}/view:
    put:
      operationId: markClipViewed
      description: Removes a friend's clip from the caller's stories.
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
      - in: query
        name: syncEpoch
        schema:
          type: integer
          minimum: 0
        description: The epoch of the last pull. An outdated one gets 409 `sync_epoch_changed`.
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
  /collections/{id}/share:
    put:
      operationId: shareCollection
      description: Shares the collection and its clips. Repeat it to share clips that
        were added later.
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
              $ref: '#/components/schemas/ShareCollectionRequest'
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
      operationId: unshareCollection
      description: Also unshares the clips that were shared only through this collection.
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
  /feed:
    get:
      operationId: getFeed
      description: Friends' shared clips and collections, newest first, up to 20 a
        page.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
        description: Restricts the feed to one friend.
      tags:
      - feed
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedPage'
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
  /friendships:
    get:
      operationId: listFriendships
      description: Active friendships and the pending pairing, ordered by the peer's
        name.
      tags:
      - friendships
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FriendshipList'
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
  /friendships/{id}:
    delete:
      operationId: removeFriendship
      description: Declines a pending pairing or ends an active friendship.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - friendships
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
  /friendships/{id}/confirm:
    post:
      operationId: confirmFriendship
      description: 'Error codes, with status 410: `pairing_expired`, `pairing_declined`.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - friendships
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Friendship'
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
  /pairing-codes:
    post:
      operationId: createPairingCode
      description: Issues a single-use code, valid for 5 minutes, that replaces the
        previous one.
      tags:
      - pairing-codes
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PairingCode'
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
  /pairing-codes/redeem:
    post:
      operationId: redeemPairingCode
      description: 'Error codes: `invalid_code`, `own_code`, `already_friends`, `pairing_in_progress`.'
      tags:
      - pairing-codes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RedeemPairingCodeRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pairing'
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
  /reports:
    post:
      operationId: createReport
      description: Reports a visible clip, or a user with whom the caller is or was
        paired. Idempotent.
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateReportRequest'
        required: true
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
  /shared-collections/{id}:
    get:
      operationId: getSharedCollection
      description: A friend's shared collection, with the clips that the caller may
        see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shared-collections
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SharedCollectionDetail'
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
  /stories:
    get:
      operationId: listStories
      description: Unseen clips that were shared in the last 24 hours, grouped by
        friend.
      tags:
      - stories
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoryList'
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
      - in: query
        name: syncEpoch
        schema:
          type: integer
          minimum: 0
        description: The epoch of the last pull. An outdated one gets 409 `sync_epoch_changed`.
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
    AlreadyFriendsMessage:
      type: object
      description: A bump matched an existing friend.
      properties:
        peerId:
          type: string
          format: uuid
        peerName:
          type: string
        type:
          enum:
          - alreadyFriends
          type: string
          x-spec-enum-id: 1b1cf9573a0097a9
      required:
      - peerId
      - peerName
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
    Block:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        userName:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - userId
      - userName
    BlockList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Block'
      required:
      - results
    BumpMessage:
      type: object
      description: A detected tap. The answer is `match`, `alreadyFriends` or, after
        5 s, `expired`.
      properties:
        type:
          enum:
          - bump
          type: string
          x-spec-enum-id: 0ae0d3e792f12672
        tappedAt:
          oneOf:
          - type: number
          - type: string
            format: date-time
          description: 'On the server''s clock: Unix milliseconds or ISO 8601.'
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyM:
          type: number
          format: double
          minimum: 0
          nullable: true
      required:
      - accuracyM
      - lat
      - lng
      - tappedAt
      - type
    ClientMessage:
      oneOf:
      - $ref: '#/components/schemas/AuthMessage'
      - $ref: '#/components/schemas/PingMessage'
      - $ref: '#/components/schemas/BumpMessage'
      discriminator:
        propertyName: type
        mapping:
          auth: '#/components/schemas/AuthMessage'
          ping: '#/components/schemas/PingMessage'
          bump: '#/components/schemas/BumpMessage'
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
    ClipFeedItem:
      type: object
      properties:
        type:
          enum:
          - clip
          type: string
          x-spec-enum-id: fe2f5af6cfbd660a
        clip:
          $ref: '#/components/schemas/SharedClip'
      required:
      - clip
      - type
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
    CollectionFeedItem:
      type: object
      properties:
        type:
          enum:
          - collection
          type: string
          x-spec-enum-id: fcc460a84de2ff98
        collection:
          $ref: '#/components/schemas/SharedCollection'
      required:
      - collection
      - type
    CoverPoster:
      type: object
      properties:
        clipId:
          type: string
          format: uuid
        url:
          type: string
          format: uri
        cacheKey:
          type: string
      required:
      - cacheKey
      - clipId
      - url
    CreateReportRequest:
      type: object
      properties:
        clipId:
          type: string
          format: uuid
          nullable: true
          description: Omit to report the user.
        targetUserId:
          type: string
          format: uuid
        reason:
          enum:
          - spam
          - nudity
          - harassment
          - other
          type: string
          x-spec-enum-id: 978f296758523ef8
        text:
          type: string
          default: ''
          maxLength: 500
      required:
      - reason
      - targetUserId
    DeclinedMessage:
      type: object
      description: Either user cancelled the pending pairing. Sent to both.
      properties:
        peerId:
          type: string
          format: uuid
        peerName:
          type: string
        friendshipId:
          type: string
          format: uuid
        type:
          enum:
          - declined
          type: string
          x-spec-enum-id: 5c1ce1f0398b9da8
      required:
      - friendshipId
      - peerId
      - peerName
      - type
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
    ExpiredMessage:
      type: object
      description: A bump found no match (`friendshipId` is null), or a pairing was
        not confirmed in time.
      properties:
        type:
          enum:
          - expired
          type: string
          x-spec-enum-id: 4753c04e87ce79ef
        friendshipId:
          type: string
          format: uuid
          nullable: true
      required:
      - friendshipId
      - type
    FeedChangedMessage:
      type: object
      description: A friend's shared content changed. Drop the removed ids from the
        cache, then refetch.
      properties:
        type:
          enum:
          - feedChanged
          type: string
          x-spec-enum-id: 235484cdb7d9199f
        ownerId:
          type: string
          format: uuid
        removedClipIds:
          type: array
          items:
            type: string
            format: uuid
        removedCollectionIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - ownerId
      - removedClipIds
      - removedCollectionIds
      - type
    FeedItem:
      oneOf:
      - $ref: '#/components/schemas/ClipFeedItem'
      - $ref: '#/components/schemas/CollectionFeedItem'
      discriminator:
        propertyName: type
        mapping:
          clip: '#/components/schemas/ClipFeedItem'
          collection: '#/components/schemas/CollectionFeedItem'
    FeedPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FeedItem'
          readOnly: true
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Friendship:
      type: object
      properties:
        peerId:
          type: string
          format: uuid
        peerName:
          type: string
        id:
          type: string
          format: uuid
        status:
          enum:
          - pending
          - active
          - removed
          type: string
          x-spec-enum-id: 582f1896ae6da361
        isConfirmed:
          type: boolean
          description: Whether the caller has confirmed.
        isPeerConfirmed:
          type: boolean
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: Null unless pending.
        createdAt:
          type: string
          format: date-time
          description: When the two users paired.
      required:
      - createdAt
      - expiresAt
      - id
      - isConfirmed
      - isPeerConfirmed
      - peerId
      - peerName
      - status
    FriendshipEndedMessage:
      type: object
      description: A removal, block or account deletion ended the friendship. Drop
        the peer's cached content.
      properties:
        peerId:
          type: string
          format: uuid
        peerName:
          type: string
        friendshipId:
          type: string
          format: uuid
        type:
          enum:
          - friendshipEnded
          type: string
          x-spec-enum-id: b91a4290291efced
      required:
      - friendshipId
      - peerId
      - peerName
      - type
    FriendshipList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FriendshipListItem'
      required:
      - results
    FriendshipListItem:
      type: object
      properties:
        peerId:
          type: string
          format: uuid
        peerName:
          type: string
        id:
          type: string
          format: uuid
        status:
          enum:
          - pending
          - active
          - removed
          type: string
          x-spec-enum-id: 582f1896ae6da361
        isConfirmed:
          type: boolean
          description: Whether the caller has confirmed.
        isPeerConfirmed:
          type: boolean
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: Null unless pending.
        createdAt:
          type: string
          format: date-time
          description: When the two users paired.
        latestClip:
          allOf:
          - $ref: '#/components/schemas/LatestClip'
          nullable: true
      required:
      - createdAt
      - expiresAt
      - id
      - isConfirmed
      - isPeerConfirmed
      - latestClip
      - peerId
      - peerName
      - status
    LatestClip:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sharedAt:
          type: string
          format: date-time
        tags:
          type: array
          items:
            $ref: '#/components/schemas/Tag'
        isPR:
          type: boolean
      required:
      - id
      - isPR
      - sharedAt
      - tags
    MatchMessage:
      type: object
      description: A bump or a redeemed code started a pairing. Sent to both users.
      properties:
        peerId:
          type: string
          format: uuid
        peerName:
          type: string
        friendshipId:
          type: string
          format: uuid
        expiresAt:
          type: string
          format: date-time
          description: Deadline for both confirmations.
        type:
          enum:
          - match
          type: string
          x-spec-enum-id: 460c2ac594bbedcf
      required:
      - expiresAt
      - friendshipId
      - peerId
      - peerName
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
    PairedMessage:
      type: object
      description: Both users confirmed, and the friendship is active.
      properties:
        peerId:
          type: string
          format: uuid
        peerName:
          type: string
        friendshipId:
          type: string
          format: uuid
        type:
          enum:
          - paired
          type: string
          x-spec-enum-id: 5e4b4ff56664aee3
      required:
      - friendshipId
      - peerId
      - peerName
      - type
    Pairing:
      type: object
      properties:
        peerId:
          type: string
          format: uuid
        peerName:
          type: string
        friendshipId:
          type: string
          format: uuid
        expiresAt:
          type: string
          format: date-time
          description: Deadline for both confirmations.
      required:
      - expiresAt
      - friendshipId
      - peerId
      - peerName
    PairingCode:
      type: object
      properties:
        code:
          type: string
        expiresAt:
          type: string
          format: date-time
      required:
      - code
      - expiresAt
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
    PeerConfirmedMessage:
      type: object
      description: The other user confirmed first.
      properties:
        type:
          enum:
          - peerConfirmed
          type: string
          x-spec-enum-id: 370e536eda3b6c81
        friendshipId:
          type: string
          format: uuid
      required:
      - friendshipId
      - type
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
    PlayUrl:
      type: object
      properties:
        url:
          type: string
          format: uri
        expiresAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - url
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
        trimStartSec:
          type: number
          format: double
          nullable: true
        trimEndSec:
          type: number
          format: double
          nullable: true
      required:
      - clipId
      - expiresAt
      - trimEndSec
      - trimStartSec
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
    Reaction:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        userName:
          type: string
        kind:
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
      required:
      - createdAt
      - kind
      - userId
      - userName
    ReactionCounts:
      type: object
      properties:
        like:
          type: integer
        fire:
          type: integer
        strong:
          type: integer
        clap:
          type: integer
      required:
      - clap
      - fire
      - like
      - strong
    ReactionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Reaction'
      required:
      - results
    ReactionsChangedMessage:
      type: object
      description: A reaction on one of the recipient's own clips was set or removed.
      properties:
        type:
          enum:
          - reactionsChanged
          type: string
          x-spec-enum-id: 224b3ab257657939
        clipId:
          type: string
          format: uuid
      required:
      - clipId
      - type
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
    RedeemPairingCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
      required:
      - code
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
      - $ref: '#/components/schemas/MatchMessage'
      - $ref: '#/components/schemas/ExpiredMessage'
      - $ref: '#/components/schemas/AlreadyFriendsMessage'
      - $ref: '#/components/schemas/PeerConfirmedMessage'
      - $ref: '#/components/schemas/PairedMessage'
      - $ref: '#/components/schemas/DeclinedMessage'
      - $ref: '#/components/schemas/FriendshipEndedMessage'
      - $ref: '#/components/schemas/FeedChangedMessage'
      - $ref: '#/components/schemas/ReactionsChangedMessage'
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
          match: '#/components/schemas/MatchMessage'
          expired: '#/components/schemas/ExpiredMessage'
          alreadyFriends: '#/components/schemas/AlreadyFriendsMessage'
          peerConfirmed: '#/components/schemas/PeerConfirmedMessage'
          paired: '#/components/schemas/PairedMessage'
          declined: '#/components/schemas/DeclinedMessage'
          friendshipEnded: '#/components/schemas/FriendshipEndedMessage'
          feedChanged: '#/components/schemas/FeedChangedMessage'
          reactionsChanged: '#/components/schemas/ReactionsChangedMessage'
    SetReactionRequest:
      type: object
      properties:
        kind:
          enum:
          - like
          - fire
          - strong
          - clap
          type: string
          x-spec-enum-id: 47e7512beb33f474
      required:
      - kind
    ShareCollectionRequest:
      type: object
      description: '`clipIds` lists the members that the user agreed to share. The
        default is all members.'
      properties:
        clipIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20000
    SharedClip:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        ownerName:
          type: string
        sharedAt:
          type: string
          format: date-time
        sessionDate:
          type: string
          format: date
        durationSec:
          type: number
          format: double
          description: Of the trimmed range.
        width:
          type: integer
        height:
          type: integer
        tags:
          type: array
          items:
            $ref: '#/components/schemas/Tag'
        isPR:
          type: boolean
        weight:
          type: number
          format: double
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
          nullable: true
        posterUrl:
          type: string
          format: uri
          description: Signed, and valid for up to one hour.
        posterCacheKey:
          type: string
          description: Changes only when the image changes.
        reactionCounts:
          $ref: '#/components/schemas/ReactionCounts'
        viewerReaction:
          enum:
          - like
          - fire
          - strong
          - clap
          - null
          type: string
          x-spec-enum-id: 47e7512beb33f474
          nullable: true
      required:
      - durationSec
      - height
      - id
      - isPR
      - ownerId
      - ownerName
      - posterCacheKey
      - posterUrl
      - reactionCounts
      - reps
      - sessionDate
      - sharedAt
      - tags
      - viewerReaction
      - weight
      - weightUnit
      - width
    SharedCollection:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        ownerName:
          type: string
        sharedAt:
          type: string
          format: date-time
        name:
          type: string
        kind:
          enum:
          - highlight
          - transformation
          type: string
          x-spec-enum-id: 17723c94d453b7d1
        clipCount:
          type: integer
          description: Of the clips that the caller may see.
        durationSec:
          type: number
          format: double
        posters:
          type: array
          items:
            $ref: '#/components/schemas/CoverPoster'
          description: Of the first three clips and the last.
      required:
      - clipCount
      - durationSec
      - id
      - kind
      - name
      - ownerId
      - ownerName
      - posters
      - sharedAt
    SharedCollectionDetail:
      type: object
      properties:
        collection:
          $ref: '#/components/schemas/SharedCollection'
        clips:
          type: array
          items:
            $ref: '#/components/schemas/SharedClip'
      required:
      - clips
      - collection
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
    Story:
      type: object
      properties:
        ownerId:
          type: string
          format: uuid
        ownerName:
          type: string
        clips:
          type: array
          items:
            $ref: '#/components/schemas/SharedClip'
          description: Unseen, oldest first.
      required:
      - clips
      - ownerId
      - ownerName
    StoryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Story'
      required:
      - results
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
