openapi: 3.0.3
info:
  title: Liftreel API
  version: 1.0.0
paths:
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
components:
  schemas:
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
