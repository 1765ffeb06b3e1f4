drop table reminder_acknowledgments, devices, notification_scans, notification_deliveries, unpublished_notices, notifications;
drop type notification_target, notification_kind;
