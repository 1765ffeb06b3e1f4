drop table reminder_acknowledgments, devices, notifications;
drop type notification_target, notification_kind;
