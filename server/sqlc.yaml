version: '2'
sql:
  - engine: postgresql
    schema: migrations
    # Each module keeps its queries beside its code. File names must be unique across modules.
    queries: internal/*/*.sql
    gen:
      go:
        package: store
        out: internal/store
        sql_package: pgx/v5
        emit_json_tags: true
        json_tags_case_style: camel
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        emit_enum_valid_method: true
        initialisms: [id, url, uid, utc, tbd, hmac]
        # An initialism cannot spell the plural "IDs".
        rename:
          circle_ids: CircleIDs
          declined_driver_ids: DeclinedDriverIDs
          declined_user_ids: DeclinedUserIDs
          driver_ids: DriverIDs
          event_ids: EventIDs
          feed_ids: FeedIDs
          guardian_user_ids: GuardianUserIDs
          ids: IDs
          item_ids: ItemIDs
          kid_ids: KidIDs
          not_riding_kid_ids: NotRidingKidIDs
          notification_ids: NotificationIDs
          rider_kid_ids: RiderKidIDs
          shared_with_user_ids: SharedWithUserIDs
          target_user_ids: TargetUserIDs
          user_ids: UserIDs
          urls: URLs
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - { db_type: uuid, nullable: true, go_type: { import: github.com/google/uuid, type: UUID, pointer: true } }
          - { db_type: timestamptz, go_type: time.Time }
          - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          # A date is midnight UTC.
          - { db_type: date, go_type: time.Time }
          - { db_type: date, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          - { column: users.notify_prefs, go_type: { type: NotifyPrefs } }
          - { column: events.no_ride_directions, go_type: { type: Direction, slice: true } }
          - { column: events.not_riding_kid_ids, go_type: { type: KidIDsByDirection } }
          - { column: events.feed_state, go_type: { type: FeedEventState, pointer: true } }
          - { column: schedule_feeds.deleted_events, go_type: { type: FeedEventState, slice: true } }
          - { column: series.rule, go_type: thirdrow/server/api.RecurrenceRule }
          - { column: rotations.drivers, go_type: { import: thirdrow/server/api, type: RotationDriver, slice: true } }
          - { column: packing_lists.forecast, go_type: { import: thirdrow/server/api, type: Forecast, pointer: true } }
