drop table claims, signup_slots, revoked_portal_tokens, signup_sheets, teams;
drop type sheet_state;
