CREATE TABLE `active_timer` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`session_id` text NOT NULL,
	`phase_ends_at` integer,
	`remaining_sec_when_paused` integer,
	`clock_offset_ms` integer NOT NULL,
	`cycle_index` integer NOT NULL,
	`owner_device_id` text NOT NULL,
	`break_ready` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `device_settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`theme` text NOT NULL,
	`sound_on` integer NOT NULL,
	`warning_on` integer NOT NULL,
	`warning_lead_min` integer NOT NULL,
	`haptics_on` integer NOT NULL,
	`keep_awake_on` integer NOT NULL,
	`hide_clock_on` integer NOT NULL,
	`lock_screen_on` integer NOT NULL,
	`sync_on` integer NOT NULL,
	`selected_tag_id` text
);
--> statement-breakpoint
CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`premium` integer NOT NULL,
	`product_id` text,
	`expires_at` integer,
	`last_checked_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`phase` text NOT NULL,
	`status` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`planned_min` integer NOT NULL,
	`actual_sec` integer NOT NULL,
	`running_intervals` text NOT NULL,
	`tag_id` text,
	`note` text NOT NULL,
	`manual` integer NOT NULL,
	`device_id` text NOT NULL,
	`phase_ends_at` integer,
	`remaining_sec_when_paused` integer,
	`clock_offset_ms` integer NOT NULL,
	`cycle_index` integer NOT NULL,
	`cycle_completed` integer NOT NULL,
	`after_session_id` text,
	`next_session_id` text
);
--> statement-breakpoint
CREATE INDEX `sessions_by_start` ON `sessions` (`phase`,`deleted`,`started_at`,`status`,`actual_sec`,`tag_id`);--> statement-breakpoint
CREATE INDEX `sessions_active` ON `sessions` (`updated_at`) WHERE status in ('running', 'paused');--> statement-breakpoint
CREATE INDEX `sessions_by_predecessor` ON `sessions` (`after_session_id`) WHERE after_session_id is not null;--> statement-breakpoint
CREATE INDEX `sessions_dirty` ON `sessions` (`id`) WHERE dirty = 1;--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`focus_min` integer NOT NULL,
	`break_min` integer NOT NULL,
	`daily_goal_min` integer NOT NULL,
	`past_goals` text NOT NULL,
	`auto_advance` integer NOT NULL,
	`auto_start_focus` integer NOT NULL,
	`long_break_on` integer NOT NULL,
	`long_break_min` integer NOT NULL,
	`long_break_interval` integer NOT NULL,
	`week_start` text
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`clock_offset_ms` integer NOT NULL,
	`last_pulled_at` integer,
	`account_id` text,
	`key_id` text,
	`cursor` text,
	`joining` integer NOT NULL,
	`unreconciled` integer NOT NULL,
	`skipped_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tags` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`archived` integer NOT NULL,
	`merged_into_id` text
);
