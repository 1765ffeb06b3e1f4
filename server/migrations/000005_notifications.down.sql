drop table reminder_acknowledgments, devices, notification_scans, notification_deliveries, notifications;
drop type notification_target, notification_kind;
