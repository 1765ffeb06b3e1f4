alter table stand_in_notices drop column shared_with_user_ids, drop column due_at, drop column expires_at;
