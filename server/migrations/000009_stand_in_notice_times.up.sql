-- Each is derived from content. due_at and expires_at stay null in an existing row until it is replaced.
alter table stand_in_notices
    add column shared_with_user_ids uuid[] not null default '{}',
    add column due_at timestamptz,
    add column expires_at timestamptz;
