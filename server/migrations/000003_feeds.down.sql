drop table schedule_feeds;
