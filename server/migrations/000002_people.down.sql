drop table stand_in_drivers, kids, members, circles, auth_tokens, sign_in_codes, users;
drop type member_role;
