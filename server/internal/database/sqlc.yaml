version: '2'
sql:
  - engine: postgresql
    schema: ../../migrations
    queries: queries
    gen:
      go:
        package: dbgen
        out: dbgen
        sql_package: pgx/v5
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        rename:
          media: Media
          medium: Media
          request_medium: RequestMedia
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - db_type: uuid
            nullable: true
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - { db_type: timestamptz, go_type: time.Time }
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - { db_type: date, go_type: time.Time }
          - { db_type: date, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: request_status, go_type: string }
          - { db_type: request_status, nullable: true, go_type: { type: string, pointer: true } }
          - { db_type: damage_type, go_type: string }
          - { db_type: damage_type, nullable: true, go_type: { type: string, pointer: true } }
          - { db_type: language, go_type: string }
          - { db_type: language, nullable: true, go_type: { type: string, pointer: true } }
          - { db_type: decline_reason, nullable: true, go_type: { type: string, pointer: true } }
          - column: media.prediction
            go_type: { import: galbe.fr/server/internal/vision, type: Prediction, pointer: true }
          - column: submission_photos.region
            go_type: { import: galbe.fr/server/internal/vision, type: Region, pointer: true }
